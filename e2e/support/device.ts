import type { FileChooser, Locator, Page } from '@playwright/test'

type TabName = 'Home' | 'Schedule' | 'Chat' | 'Directory' | 'Profile'

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

/** Presses the back button of the stack's header. */
export async function goBack(page: Page): Promise<void> {
  await page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .click()
}

/** Finds text on the focused screen. `page.getByText` also matches the screens and tabs beneath it. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }): Locator {
  return page.getByText(text, options).and(page.locator(':visible:not([aria-hidden="true"] *)'))
}

/** Presses the button `name` of the open alert, action sheet or bottom sheet. */
export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click()
}

/** Completes the open date picker with "2027-03-06", or the open time picker with "17:30". */
export async function pickDateOrTime(page: Page, value: string): Promise<void> {
  await page.getByLabel(/^Picked (date|time)$/).fill(value)
  await pressDialogButton(page, 'Done')
}

/** Presses `trigger`, which opens the camera, the photo library or the document picker, and picks `files`. */
export async function pickFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()])
  await fileChooser.setFiles(files)
}

/** The banner of the newest push. It is a button whose name contains the push's title and body. */
export function getPushBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Push: / })
}

export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  await page.context().setOffline(isEnabled)
}

/** Restarts the app in airplane mode. The bundle stays reachable, as it would be on a phone. */
export async function restartOffline(page: Page, apiUrl: string): Promise<void> {
  await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'))
  await setAirplaneMode(page, false)
  await page.goto('/')
  await page.getByRole('tab', { name: 'Home' }).waitFor()
  await setAirplaneMode(page, true)
  await page.unroute(`${apiUrl}/**`)
}
