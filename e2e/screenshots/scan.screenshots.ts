import { pressDialogButton, setAirplaneMode } from '../support/device'
import { getReviewCard, inviteAllFamilies, scanCsv, scanFlyerPhoto, scanText, test } from '../support/scan'
import { getLocalDate, getLocalTime, openCard, openCreateForm } from '../support/schedule'
import { captureScreen } from './captureScreen'

test('scan sources', async ({ organizer: { page, admin, groupId }, openApp }) => {
  await captureScreen(page, 'scan-sources')

  await setAirplaneMode(page, true)
  await page.getByText('Scanning needs a connection.').waitFor()
  await captureScreen(page, 'scan-offline')
  await setAirplaneMode(page, false)

  await scanCsv(page, ['Date,Event', 'March 6,Game', '2/30/2027,Game'])
  await page.getByText('Row 3').waitFor()
  await captureScreen(page, 'scan-failed')
  await page.getByRole('button', { name: 'Start over' }).click()

  await page.getByRole('button', { name: 'Paste text' }).click()
  await captureScreen(page, 'scan-paste')
  await pressDialogButton(page, 'Close')
  await scanText(page, 'Go Hornets!')
  await page.getByText('Couldn’t find dates').waitFor()
  await captureScreen(page, 'scan-no-dates')

  const deniedPage = await openApp({ user: admin, groupId, isCameraDenied: true })
  await openCreateForm(deniedPage, 'Scan')
  await deniedPage.getByRole('button', { name: 'Take a photo' }).click()
  await captureScreen(deniedPage, 'scan-camera-denied')
})

test('scan review of a photo', async ({ organizer: { page } }) => {
  await page.route('**/scans/*', (route) => route.fulfill({ json: { id: '', status: 'reading', items: [] } }))
  await scanFlyerPhoto(page)
  await page.getByText('Reading your photo').waitFor()
  await captureScreen(page, 'scan-reading')
  await page.unroute('**/scans/*')

  await inviteAllFamilies(page, 'vs. Blue Comets')
  await inviteAllFamilies(page, 'Spring Cup')
  await page.getByRole('heading', { name: 'Found 3 dates' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'scan-review')

  await page.getByRole('button', { name: 'View photo' }).click()
  await captureScreen(page, 'scan-photo')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Choose invitees for all' }).click()
  await page.getByRole('radio', { name: 'All families' }).click()
  await captureScreen(page, 'scan-invitees')
  await pressDialogButton(page, 'Apply to 3 dates')

  await page.route('**/event-batches', (route) => route.abort())
  await page.getByRole('button', { name: 'Save 3 dates' }).click()
  await page.getByText('Can’t reach Cubby').waitFor()
  await captureScreen(page, 'scan-save-failed')

  await openCard(page, 'Spring Cup')
  await captureScreen(page, 'scan-item')
  await page.getByRole('button', { name: 'Done' }).click()

  for (const title of ['vs. Blue Comets', 'at Red Foxes', 'Spring Cup']) {
    await getReviewCard(page, title).getByRole('button', { name: 'Remove' }).click()
  }
  await captureScreen(page, 'scan-review-empty')
})

test('scan review of a league’s file', async ({ organizer: { page, admin, groupId }, backend }) => {
  await backend.createEvent(admin, groupId, { title: 'Hornets vs Comets', start: getLocalTime(7, '09:00') })
  await scanCsv(page, [
    'Date,Time,Home,Away,Field',
    `${getLocalDate(-7)},9:00 AM,Hornets,Owls,Riverside Park`,
    `${getLocalDate(7)},9:00 AM,Hornets,Comets,Maple Middle School`,
    `${getLocalDate(7)},11:00 AM,Foxes,Owls,Maple Middle School`,
    `${getLocalDate(14)},2:30,North Riverside Thundering Red Foxes Under Ten,Hornets,Hillcrest Field 1`,
    `${getLocalDate(14)},11:00 AM,Comets,Owls,Hillcrest Field 2`,
  ])
  await page.getByText('Found 5 dates').waitFor()
  await captureScreen(page, 'scan-review-flags')

  await page.getByRole('button', { name: 'Remove 1 past date' }).click()
  await page.getByRole('searchbox').fill('Hornets')
  await inviteAllFamilies(page)
  await page.getByText('Date removed').waitFor({ state: 'hidden' })
  await captureScreen(page, 'scan-review-filtered')

  await page.getByRole('searchbox').fill('Tigers')
  await captureScreen(page, 'scan-review-no-match')
})
