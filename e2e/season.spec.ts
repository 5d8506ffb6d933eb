import { createUniqueEmail, TEST_PASSWORD, unwrapResponse, type Backend, type TestUser } from './support/backend'
import { getVisibleText, openTab, pressDialogButton } from './support/device'
import { inviteAllFamilies, saveReview, scanCsv } from './support/scan'
import {
  claimSlot,
  createOrganizedGroup,
  createSignUp,
  getLocalDate,
  getLocalTime,
  listSchedule,
  openCard,
  openCreateForm,
  setRsvp,
  showMonthOf,
} from './support/schedule'
import { expect, test } from './support/test'

/** Creates a group of 14 households: the admin's and 13 members'. */
async function createFullTeam(backend: Backend) {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  const member = await backend.createMember(group)
  const names = Array.from({ length: 12 }, (_, index) => `Parent Number${index + 1}`)
  const otherMembers = await Promise.all(names.map((name) => backend.createMember(group, name)))
  return { admin, groupId, member, otherMembers }
}

/** Creates a parent of three children who is a member of four groups. */
async function createParentInFourGroups(backend: Backend) {
  const admin = await backend.createUser()
  const parent = await backend.createUser('Marcus Okafor')
  async function joinNewGroup(name: string, childNames: string[]): Promise<string> {
    const group = await backend.createGroup(admin, { name })
    await backend.joinGroup(parent, group, { children: childNames.map((childName) => ({ name: childName })) })
    return group.id
  }
  const teamId = await joinNewGroup('U10 Hornets', ['Theo'])
  const classId = await joinNewGroup('Room 12', ['Zuri'])
  const packId = await joinNewGroup('Pack 41', ['Ada'])
  const clubId = await joinNewGroup('Swim club', ['Theo', 'Zuri', 'Ada'])
  return { admin, parent, teamId, classId, packId, clubId }
}

async function listNotificationKinds(user: TestUser): Promise<string[]> {
  return (await unwrapResponse(user.api.GET('/me/notifications'))).items.map((notification) => notification.kind)
}

test.describe('an organizer of 14 families', () => {
  test('turns the league’s sheet into games on a family’s Home', async ({ backend, openApp }) => {
    const { admin, groupId, member } = await createFullTeam(backend)
    const page = await openApp({ user: admin, groupId })
    const rows = ['Comets', 'Foxes', 'Owls'].map(
      (team, week) => `${getLocalDate(2 + week * 7)},9:00 AM,Hornets,${team}`
    )

    await openCreateForm(page, 'Scan')
    await scanCsv(page, ['Date,Time,Home,Away', ...rows])
    await inviteAllFamilies(page)
    await saveReview(page)

    const memberPage = await openApp({ user: member, groupId })
    await expect(memberPage.getByRole('radiogroup', { name: 'Your reply to Hornets vs' })).toHaveCount(3)
  })

  test('reminds only the families that have not replied', async ({ backend, openApp }) => {
    const { admin, groupId, member, otherMembers } = await createFullTeam(backend)
    const event = await backend.createEvent(admin, groupId)
    await Promise.all([admin, ...otherMembers.slice(2)].map((user) => setRsvp(user, event.id, 'going')))
    const page = await openApp({ user: admin, groupId })

    await openCard(page, 'Practice')
    await page.getByRole('button', { name: 'Remind 3 families to reply' }).click()

    await expect(getVisibleText(page, 'Reminder sent')).toBeVisible()
    const kindsByUser = await Promise.all([member, ...otherMembers].map(listNotificationKinds))
    const actual = kindsByUser.map((kinds) => kinds.includes('rsvpRequested'))
    expect(actual).toEqual([true, true, true, ...Array<boolean>(10).fill(false)])
  })

  test('cancels a game for rain, which cancels its snack duty', async ({ backend, openApp }) => {
    const { admin, groupId, member } = await createFullTeam(backend)
    const game = await backend.createEvent(admin, groupId, { title: 'vs. Comets', location: 'Field 2' })
    await claimSlot(member, await createSignUp(admin, groupId, { eventDate: undefined, eventId: game.id }), 0)
    const memberPage = await openApp({ user: member, groupId })
    const page = await openApp({ user: admin, groupId })

    await openCard(page, 'Field 2')
    await page.getByRole('button', { name: 'Cancel event' }).click()
    await pressDialogButton(page, 'Cancel this date')

    await expect(memberPage.getByRole('button', { name: /Game day snacks.*Cancelled/ })).toBeVisible()
  })
})

test.describe('a parent of three children in four groups', () => {
  test('switches group in one tap and replies for every child in one more', async ({ backend, openApp }) => {
    const { admin, parent, teamId, clubId } = await createParentInFourGroups(backend)
    await backend.createEvent(admin, clubId, { title: 'Swim meet' })
    const page = await openApp({ user: parent, groupId: teamId })

    await page.getByRole('radio', { name: 'Swim club' }).click()
    await page.getByRole('radio', { name: 'Going' }).click()

    const adminPage = await openApp({ user: admin, groupId: clubId })
    await openCard(adminPage, 'Swim meet')
    await expect(getVisibleText(adminPage, 'Theo, Zuri and Ada')).toBeVisible()
  })

  test('claims a spot from Home in two taps', async ({ backend, openApp }) => {
    const { admin, parent, classId } = await createParentInFourGroups(backend)
    await createSignUp(admin, classId)
    const page = await openApp({ user: parent, groupId: classId })

    await openCard(page, 'Game day snacks')
    await page.getByRole('button', { name: 'Claim Orange slices' }).click()

    await expect
      .poll(async () => (await listSchedule(admin)).signUps)
      .toMatchObject([{ slots: [{ claims: [{ user: { id: parent.id } }] }] }])
  })

  test('is warned on Schedule when two groups’ events overlap', async ({ backend, openApp }) => {
    const { admin, parent, teamId, packId } = await createParentInFourGroups(backend)
    await backend.createEvent(admin, teamId, { start: getLocalTime(1, '09:00') })
    await backend.createEvent(admin, packId, { title: 'Pinewood Derby', start: getLocalTime(1, '09:30') })
    const page = await openApp({ user: parent, groupId: teamId })

    await openTab(page, 'Schedule')
    await showMonthOf(page, getLocalDate(1))

    await expect(getVisibleText(page, 'Overlaps Pinewood Derby (Pack 41)')).toBeVisible()
  })
})

test('a parent with a Spanish phone joins late and replies to an existing event', async ({ backend, openApp }) => {
  const { admin, group, groupId } = await createOrganizedGroup(backend)
  await backend.createEvent(admin, groupId)
  const page = await openApp({ url: group.inviteUrl, locale: 'es-US' })

  await page.getByRole('button', { name: 'Crear una cuenta' }).click()
  await page.getByRole('textbox', { name: 'Tu nombre' }).fill('Lucía García')
  await page.getByRole('textbox', { name: 'Correo' }).fill(createUniqueEmail())
  await page.getByRole('textbox', { name: 'Contraseña' }).fill(TEST_PASSWORD)
  await page.getByRole('button', { name: 'Crear cuenta' }).click()
  await page.getByLabel('Nombre de la familia').fill('Familia García')
  await page.getByRole('button', { name: 'Unirme al grupo' }).click()
  await page.getByRole('radio', { name: 'Vamos' }).click()

  const adminPage = await openApp({ user: admin, groupId })
  await openCard(adminPage, 'Practice')
  await expect(getVisibleText(adminPage, 'Lucía García')).toBeVisible()
})
