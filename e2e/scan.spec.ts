import { unwrapResponse } from './support/backend'
import { getVisibleText, pressDialogButton } from './support/device'
import {
  formatPrintedDate,
  getReviewCard,
  inviteAllFamilies,
  saveReview,
  scanCsv,
  scanFlyerPhoto,
  scanText,
  test,
} from './support/scan'
import { getLocalDate, listSchedule, openCard } from './support/schedule'
import { expect } from './support/test'

test(
  'a scanned date without invitees is flagged and blocks Save',
  { tag: '@acceptance-9' },
  async ({ organizer: { page, admin } }) => {
    await scanFlyerPhoto(page)
    await expect(page.getByRole('heading', { name: 'Found 3 dates' })).toBeVisible()

    await inviteAllFamilies(page, 'vs. Blue Comets')
    await inviteAllFamilies(page, 'Spring Cup')

    await expect(getReviewCard(page, 'at Red Foxes')).toContainText('Choose who’s invited')
    await expect(page.getByText('1 date still needs invitees. Nothing is saved yet.')).toBeVisible()
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled()
    expect((await listSchedule(admin)).events).toEqual([])

    await inviteAllFamilies(page, 'at Red Foxes')
    await saveReview(page)

    expect((await listSchedule(admin)).events).toHaveLength(3)
  }
)

test('a league’s CSV saves one team’s upcoming games with one notification', async ({ organizer, backend }) => {
  const { page, group } = organizer
  const member = await backend.createMember(group)

  await scanCsv(page, [
    'Date,Time,Home,Away',
    `${getLocalDate(-7)},9:00 AM,Hornets,Owls`,
    `${getLocalDate(7)},9:00 AM,Hornets,Comets`,
    `${getLocalDate(7)},11:00 AM,Foxes,Owls`,
    `${getLocalDate(14)},9:00 AM,Foxes,Hornets`,
    `${getLocalDate(14)},11:00 AM,Comets,Owls`,
  ])
  await page.getByRole('searchbox', { name: 'Filter by team name' }).fill('hornets')
  await page.getByRole('button', { name: 'Remove 1 past date' }).click()
  await inviteAllFamilies(page)
  await saveReview(page)

  const { events } = await listSchedule(member)
  expect(events.map((event) => event.title)).toEqual(['Hornets vs Comets', 'Foxes vs Hornets'])
  expect((await unwrapResponse(member.api.GET('/me/notifications'))).items).toHaveLength(1)
})

test('an item is corrected in the Event Form beside its source text', async ({ organizer: { page, admin } }) => {
  const text = `Picture day on ${formatPrintedDate(7)} at 9am`
  await scanText(page, text)

  await openCard(page, 'Picture day')
  await expect(getVisibleText(page, text)).toBeVisible()
  await page.getByRole('textbox', { name: 'Location' }).fill('Gym')
  await page.getByRole('radio', { name: 'All families' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await saveReview(page)

  expect((await listSchedule(admin)).events).toMatchObject([{ title: 'Picture day', location: 'Gym' }])
})

test('an appointment is saved as private', async ({ organizer: { page, admin } }) => {
  await scanText(page, `Dentist appointment on ${formatPrintedDate(7)} at 3:30pm`)

  await saveReview(page)

  expect((await listSchedule(admin)).events).toMatchObject([{ isPrivate: true }])
})

test('text without dates opens an empty form, whose save returns to Home', async ({ organizer: { page } }) => {
  await scanText(page, 'Go Hornets!')

  await expect(page.getByText('Couldn’t find dates — enter manually')).toBeVisible()
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeEmpty()
  await page.getByRole('textbox', { name: 'Title' }).fill('Pep rally')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})

test('a file of 1,000 dates is saved from a virtualized list', async ({ organizer: { page, admin } }) => {
  const rows = Array.from({ length: 1000 }, (_, index) => `${getLocalDate(2 + (index % 200))},9:00 AM,Game ${index}`)
  await scanCsv(page, ['Date,Time,Event', ...rows])

  await inviteAllFamilies(page)
  expect(await getReviewCard(page, 'Game').count()).toBeLessThan(30)
  await saveReview(page)

  expect((await listSchedule(admin)).events).toHaveLength(1000)
})

test('leaving the review asks before discarding it', async ({ organizer: { page } }) => {
  await scanText(page, `Picture day on ${formatPrintedDate(7)} at 9am`)
  await page.getByRole('heading', { name: 'Found 1 date' }).waitFor()

  await page.getByRole('button', { name: 'Cancel' }).click()
  await pressDialogButton(page, 'Discard')

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
})
