import { expect, type Page } from '@playwright/test'

import { getVisibleText } from '../support/device'
import { captureScreen } from './captureScreen'

/** Waits until the focused screen shows `text`, and captures it as `name`. */
export async function captureText(page: Page, text: string, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible()
  await captureScreen(page, name)
}
