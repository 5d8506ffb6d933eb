import { getTimeFromNow, unwrapResponse } from './support/backend'
import { getVisibleText, goBack, pressDialogButton } from './support/device'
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
  updateEvent,
} from './support/schedule'
import { expect, test } from './support/test'

test('an organizer adds a weekly practice and sees a member’s reply live', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const member = await backend.createMember(group, 'Priya Nair', { children: [{ name: 'Anaya' }] })
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })

  await openCreateForm(adminPage, 'Event')
  await adminPage.getByRole('textbox', { name: 'Title' }).fill('Evening practice')
  await setDateField(adminPage, 'Date', getLocalDate(1))
  await setDateField(adminPage, 'Starts', '17:30')
  await adminPage.getByRole('switch', { name: 'Repeat weekly' }).click()
  await adminPage.getByRole('button', { name: 'Save 8 dates' }).click()
  await openCard(adminPage, 'Evening practice')
  await expect(adminPage.getByRole('tab', { name: '0 Going' })).toBeVisible()
  await memberPage.getByRole('radio', { name: 'Going' }).first().click()

  await expect(adminPage.getByRole('tab', { name: '1 Going' })).toBeVisible()
  await expect(getVisibleText(adminPage, 'Anaya')).toBeVisible()
})

test('an edit after a lost response is saved in the one event', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  await openCreateForm(page, 'Event')
  await page.route(
    `**/groups/${groupId}/events`,
    async (route) => {
      await route.fetch()
      await route.abort('connectionreset')
    },
    { times: 1 }
  )
  await page.getByRole('textbox', { name: 'Title' }).fill('Practice')
  await setDateField(page, 'Date', getLocalDate(1))
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(getVisibleText(page, 'Can’t reach Cubby')).toBeVisible()

  await page.getByRole('textbox', { name: 'Title' }).fill('Scrimmage')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(getVisibleText(page, 'Scrimmage')).toBeVisible()
  await expect.poll(async () => (await listSchedule(admin)).events).toMatchObject([{ title: 'Scrimmage' }])
})

test('an event set one hour ago is refused', { tag: '@acceptance-3' }, async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  const { date, time } = splitLocalTime(getTimeFromNow(-60))

  await openCreateForm(page, 'Event')
  await page.getByRole('textbox', { name: 'Title' }).fill('Practice')
  await setDateField(page, 'Date', date)
  await setDateField(page, 'Starts', time)
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('alert')).toContainText('Pick a future time')
  expect((await listSchedule(admin)).events).toEqual([])
})

test(
  'a series edit moves seven dates and leaves the separately edited one',
  { tag: '@acceptance-4' },
  async ({ backend, openApp }) => {
    const { admin, groupId } = await createOrganizedGroup(backend)
    await backend.createEvent(admin, groupId, {
      start: getLocalTime(1, '17:30'),
      location: 'Field 2',
      repeat: createWeeklyRule(1, 8),
    })
    const page = await openApp({ user: admin, groupId })
    const listDates = async () =>
      (await listSchedule(admin)).events.map((event) => `${splitLocalTime(event.start).time} ${event.location}`)

    await openCard(page, 'Practice')
    await page.getByRole('button', { name: 'Edit', exact: true }).click()
    await expect(page.getByRole('radio', { name: 'This date only' })).toBeChecked()
    await page.getByRole('textbox', { name: 'Location' }).fill('School gym')
    await page.getByRole('button', { name: 'Save this date' }).click()
    await expect(page.getByRole('link', { name: 'School gym' })).toBeVisible()
    expect(await listDates()).toEqual(['17:30 School gym', ...Array<string>(7).fill('17:30 Field 2')])

    await page.getByRole('button', { name: 'Edit', exact: true }).click()
    await page.getByRole('radio', { name: 'All upcoming dates' }).click()
    await setDateField(page, 'Starts', '18:00')
    await expect(getVisibleText(page, 'Edited separately, stays')).toBeVisible()
    await page.getByRole('button', { name: 'Save 7 dates' }).click()

    await expect.poll(listDates).toEqual(['17:30 School gym', ...Array<string>(7).fill('18:00 Field 2')])
  }
)

test(
  'a third member who taps Going on two spots sees "Full"',
  { tag: '@acceptance-5' },
  async ({ backend, openApp }) => {
    const { admin, group, groupId } = await createOrganizedGroup(backend)
    const event = await backend.createEvent(admin, groupId, { spots: 2 })
    await setRsvp(await backend.createMember(group, 'Priya Nair'), event.id, 'going')
    await setRsvp(await backend.createMember(group, 'Marcus Okafor'), event.id, 'going')
    const page = await openApp({ user: await backend.createMember(group, 'Lucía García'), groupId })

    await page.getByRole('radio', { name: 'Going' }).click()

    await expect(page.getByRole('alert')).toContainText('Full')
    await expect(page.getByRole('radio', { name: 'Going' })).not.toBeChecked()
  }
)

test('two edits at once keep both changes', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const event = await backend.createEvent(admin, groupId)
  const page = await openApp({ user: admin, groupId })
  await openCard(page, 'Practice')
  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('textbox', { name: 'Location' }).fill('School gym')
  await updateEvent(admin, event, { notes: 'Bring water' })

  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toContainText('Someone else just changed this')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect
    .poll(async () => (await listSchedule(admin)).events)
    .toMatchObject([{ location: 'School gym', notes: 'Bring water' }])
})

test('a member sees a cancellation with its reason live', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  const memberPage = await openApp({ user: await backend.createMember(group), groupId })
  const adminPage = await openApp({ user: admin, groupId })

  await openCard(adminPage, 'Practice')
  await adminPage.getByRole('button', { name: 'Cancel event' }).click()
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('Rain')
  await pressDialogButton(adminPage, 'Cancel this date')

  await expect(memberPage.getByRole('button', { name: /Practice.*Cancelled.*Rain/ })).toBeVisible()
})

test('a restored event takes replies again', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const event = await backend.createEvent(admin, groupId)
  await unwrapResponse(
    admin.api.PUT('/events/{eventId}/cancellation', { params: { path: { eventId: event.id } }, body: {} })
  )
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Practice')
  await page.getByRole('button', { name: 'Restore event' }).click()
  await goBack(page)

  await expect(page.getByRole('radio', { name: 'Going' })).toBeVisible()
})

test('deleting all upcoming dates empties Home', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId, { start: getLocalTime(1, '17:30'), repeat: createWeeklyRule(1, 3) })
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Practice')
  await page.getByRole('button', { name: 'Delete event' }).click()
  await pressDialogButton(page, 'All upcoming dates')
  await pressDialogButton(page, 'Delete')

  await expect(getVisibleText(page, 'Nothing coming up')).toBeVisible()
})
