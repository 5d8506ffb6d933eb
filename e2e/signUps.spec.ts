import { getVisibleText, pressDialogButton, setAirplaneMode } from './support/device'
import {
  claimSlot,
  createOrganizedGroup,
  createSignUp,
  createWeeklyRule,
  getLocalTime,
  listSchedule,
  openCard,
  openCreateForm,
} from './support/schedule'
import { expect, test } from './support/test'

test(
  'a claim appears on another device within 3 seconds, whose own claim is refused',
  { tag: '@acceptance-6' },
  async ({ backend, openApp }) => {
    const { admin, group, groupId } = await createOrganizedGroup(backend)
    await createSignUp(admin, groupId)
    const firstPage = await openApp({ user: await backend.createMember(group, 'Priya Nair'), groupId })
    const secondPage = await openApp({ user: await backend.createMember(group, 'Marcus Okafor'), groupId })
    await openCard(firstPage, 'Game day snacks')
    await openCard(secondPage, 'Game day snacks')
    await expect(secondPage.getByRole('button', { name: 'Claim Orange slices' })).toBeVisible()

    await firstPage.getByRole('button', { name: 'Claim Orange slices' }).click()
    await expect(getVisibleText(secondPage, 'Priya Nair')).toBeVisible({ timeout: 3000 })
    await secondPage.getByRole('button', { name: 'Full, Orange slices' }).click()

    await expect(secondPage.getByRole('alert')).toContainText('Full')
    expect((await listSchedule(admin)).signUps).toMatchObject([
      { slots: [{ claims: [{ user: { displayName: 'Priya Nair' } }] }] },
    ])
  }
)

test('an offline claim is pending until the connection returns', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await createSignUp(admin, groupId)
  const page = await openApp({ user: admin, groupId })
  await page.getByRole('button', { name: 'Game day snacks' }).waitFor()
  await setAirplaneMode(page, true)

  await openCard(page, 'Game day snacks')
  await page.getByRole('button', { name: 'Claim Orange slices' }).click()
  await expect(getVisibleText(page, 'Pending')).toBeVisible()
  await setAirplaneMode(page, false)

  await expect(getVisibleText(page, 'Pending')).toBeHidden()
  await expect(page.getByRole('button', { name: 'Release Orange slices' })).toBeVisible()
})

test('a snack sign-up is created for every date of an event series', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId, { start: getLocalTime(1, '17:30'), repeat: createWeeklyRule(1, 3) })
  const page = await openApp({ user: admin, groupId })

  await openCreateForm(page, 'Sign-up')
  await page.getByRole('radio', { name: 'Snacks' }).click()
  await page.getByRole('radio', { name: 'With an event' }).click()
  await page.getByRole('button', { name: 'Event, Choose an event' }).click()
  await page.getByRole('dialog').getByRole('radio', { name: 'Practice' }).first().click()
  await page.getByRole('switch', { name: 'Every upcoming date' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(getVisibleText(page, '3 sign-ups added')).toBeVisible()
  const { events, signUps } = await listSchedule(admin)
  expect(signUps).toMatchObject(
    events.map((event) => ({ eventId: event.id, slots: [{ label: 'Fruit or snack' }, { label: 'Drinks' }] }))
  )
})

test('the capacity of a series changes for all upcoming dates at once', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  await createSignUp(admin, groupId, { repeat: createWeeklyRule(1, 3) })
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Game day snacks')
  await page.getByRole('button', { name: 'Edit', exact: true }).click()
  await page.getByRole('radio', { name: 'All upcoming dates' }).click()
  await page.getByRole('button', { name: 'Increase spots for item 1' }).click()
  await page.getByRole('button', { name: 'Save 3 dates' }).click()

  await expect
    .poll(async () => (await listSchedule(admin)).signUps.map((signUp) => signUp.slots[0]?.capacity))
    .toEqual([2, 2, 2])
})

test('an organizer removes a member’s claim, and the spot reopens', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  await claimSlot(await backend.createMember(group, 'Priya Nair'), await createSignUp(admin, groupId), 0)
  const page = await openApp({ user: admin, groupId })

  await openCard(page, 'Game day snacks')
  await page.getByRole('button', { name: 'Remove Priya Nair' }).click()
  await pressDialogButton(page, 'Remove')

  await expect(page.getByRole('button', { name: 'Claim Orange slices' })).toBeVisible()
  expect((await listSchedule(admin)).signUps).toMatchObject([{ slots: [{ claims: [] }] }])
})
