import type { Locator, Page } from '@playwright/test'

import { pickFiles, pressDialogButton } from './device'
import { createOrganizedGroup, getLocalDate, openCreateForm } from './schedule'
import { test as base } from './test'

const FLYER_PATH = 'server/internal/scan/photo/testdata/three-dates-flyer.png'

/** Adds `organizer`: a new group's admin, whose `page` shows Scan. */
export const test = base.extend<{ organizer: Awaited<ReturnType<typeof createOrganizedGroup>> & { page: Page } }>({
  organizer: async ({ backend, openApp }, use) => {
    const organizedGroup = await createOrganizedGroup(backend)
    const page = await openApp({ user: organizedGroup.admin, groupId: organizedGroup.groupId })
    await openCreateForm(page, 'Scan')
    await use({ ...organizedGroup, page })
  },
})

/** Returns "Saturday, March 6" for the date that is `dayCount` days after today. */
export function formatPrintedDate(dayCount: number): string {
  const options = { weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' } as const
  return new Date(getLocalDate(dayCount)).toLocaleDateString('en-US', options)
}

/** Picks a flyer that has three dates with no year: March 6, April 16 and May 22. */
export function scanFlyerPhoto(page: Page): Promise<void> {
  return pickFiles(page.getByRole('button', { name: 'Choose from library' }), FLYER_PATH)
}

export function scanCsv(page: Page, lines: string[]): Promise<void> {
  const file = { name: 'season.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) }
  return pickFiles(page.getByRole('button', { name: 'Choose a file' }), file)
}

export async function scanText(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Paste text' }).click()
  await page.getByRole('textbox', { name: 'Text with dates' }).fill(text)
  await pressDialogButton(page, 'Find dates')
}

export function getReviewCard(page: Page, title: string): Locator {
  return page.getByRole('group', { name: title })
}

/** Invites all families to the item `title`, or without a title to every item. */
export async function inviteAllFamilies(page: Page, title?: string): Promise<void> {
  const button = title
    ? getReviewCard(page, title).getByRole('button', { name: 'Choose who’s invited' })
    : page.getByRole('button', { name: 'Choose invitees for all' })
  await button.click()
  await page.getByRole('radio', { name: 'All families' }).click()
  await page.getByRole('button', { name: 'Apply to' }).click()
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
}

/** Presses Save and waits for the confirmation. */
export async function saveReview(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Save/ }).click()
  await page.getByText('added to the schedule').waitFor()
}
