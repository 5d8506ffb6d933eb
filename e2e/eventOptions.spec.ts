import { unwrapResponse } from './support/backend'
import { getVisibleText } from './support/device'
import { formatPrintedDate } from './support/scan'
import {
  createOrganizedGroup,
  createWeeklyRule,
  getLocalDate,
  getLocalTime,
  listSchedule,
  openCard,
  openCreateForm,
  setDateField,
  setRsvp,
  splitLocalTime,
} from './support/schedule'
import { expect, test } from './support/test'

test('a new weekday and end date are previewed, then saved', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId, { start: getLocalTime(1, '17:30'), repeat: createWeeklyRule(1, 3) })
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Practice')
  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('radio', { name: 'All upcoming dates' }).click()
  await page.getByRole('checkbox', { name: formatPrintedDate(3).split(',')[0] }).click()
  await setDateField(page, 'Until', getLocalDate(10))
  await expect(getVisibleText(page, 'Removed')).toHaveCount(1)
  await expect(getVisibleText(page, 'New date')).toHaveCount(2)
  await page.getByRole('button', { name: 'Save 3 dates' }).click()

  await expect
    .poll(async () => (await listSchedule(admin)).events.map((event) => splitLocalTime(event.start).date))
    .toEqual([1, 3, 8, 10].map(getLocalDate))
})

test('an adult sees the reply of the household’s other adult live', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const event = await backend.createEvent(admin, groupId)
  const firstAdult = await backend.createMember(group, 'Lucía García')
  const secondAdult = await backend.createUser('Andrés García')
  const { code } = await unwrapResponse(
    firstAdult.api.POST('/groups/{groupId}/household/invite', { params: { path: { groupId } } })
  )
  await unwrapResponse(secondAdult.api.POST('/invites/{code}/accept', { params: { path: { code } }, body: {} }))
  const page = await openApp({ user: firstAdult, groupId })
  await openCard(page, 'Practice')

  await setRsvp(secondAdult, event.id, 'going')

  await expect(getVisibleText(page, 'Andrés García replied Going')).toBeVisible()
})

test('an "Only my family" event is hidden from the organizer', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const memberPage = await openApp({ user: await backend.createMember(group), groupId })

  await openCreateForm(memberPage, 'Event')
  await memberPage.getByRole('textbox', { name: 'Title' }).fill('Dentist')
  await memberPage.getByRole('radio', { name: 'Only my family' }).click()
  await memberPage.getByRole('button', { name: 'Save' }).click()
  await expect(memberPage.getByRole('button', { name: /Dentist.*Only my family/ })).toBeVisible()

  const adminPage = await openApp({ user: admin, groupId })
  await expect(getVisibleText(adminPage, 'Nothing coming up')).toBeVisible()
})

test('an event of two days ends on its last day', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })

  await openCreateForm(page, 'Event')
  await page.getByRole('textbox', { name: 'Title' }).fill('County Cup')
  await setDateField(page, 'Date', getLocalDate(2))
  await setDateField(page, 'Starts', '08:00')
  await page.getByRole('switch', { name: 'More than one day' }).click()
  await setDateField(page, 'Last day', getLocalDate(3))
  await setDateField(page, 'Ends', '17:00')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('button', { name: /County Cup.*8:00.*5:00/ })).toBeVisible()
  const { events } = await listSchedule(admin)
  expect(events.map((event) => splitLocalTime(event.end))).toEqual([{ date: getLocalDate(3), time: '17:00' }])
})

test('an all-day event shows "All day" in place of a time', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })

  await openCreateForm(page, 'Event')
  await page.getByRole('textbox', { name: 'Title' }).fill('Picture day')
  await setDateField(page, 'Date', getLocalDate(2))
  await page.getByRole('switch', { name: 'All day' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('button', { name: 'Picture day All day' })).toBeVisible()
})
