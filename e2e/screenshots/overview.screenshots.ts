import { unwrapResponse } from '../support/backend'
import { goBack, openTab } from '../support/device'
import { formatPrintedDate, inviteAllFamilies, scanFlyerPhoto } from '../support/scan'
import { getLocalDate, openCard, openCreateForm, showMonthOf } from '../support/schedule'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'
import { captureText } from './captureText'

test('main screens of the sample group', async ({ backend, openApp }) => {
  const user = await backend.logIn('dana@example.com', 'cubby-dev-password')
  const { items: groups } = await unwrapResponse(user.api.GET('/groups'))
  const page = await openApp({ user, groupId: groups.find((group) => group.name === 'U10 Hornets')?.id })
  await captureText(page, 'Pinned', 'overview-home')

  await openTab(page, 'Schedule')
  const daysToSaturday = 7 - ((new Date(getLocalDate(0)).getUTCDay() + 1) % 7)
  await showMonthOf(page, getLocalDate(daysToSaturday))
  await page.getByRole('radio', { name: `${formatPrintedDate(daysToSaturday)},` }).click()
  await captureScreen(page, 'overview-schedule')
  await openCard(page, 'Game day snacks')
  await captureText(page, 'Orange slices', 'overview-sign-up')
  await goBack(page)
  await openCard(page, 'vs. Blue Comets')
  await captureText(page, 'No reply', 'overview-event')
  await goBack(page)

  await openTab(page, 'Directory')
  await captureText(page, 'García family', 'overview-directory')
  await openTab(page, 'Profile')
  await captureText(page, 'Dana Whitfield', 'overview-profile')
  await openTab(page, 'Chat')
  await captureText(page, 'carpool', 'overview-threads')
  await page.getByRole('button', { name: 'carpool' }).first().click()
  await captureText(page, 'back lot', 'overview-chat')
  await goBack(page)

  await openTab(page, 'Home')
  await openCreateForm(page, 'Scan')
  await scanFlyerPhoto(page)
  await inviteAllFamilies(page, 'vs. Blue Comets')
  await inviteAllFamilies(page, 'Spring Cup')
  await page.getByRole('heading', { name: 'Found 3 dates' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'overview-review-dates')
})
