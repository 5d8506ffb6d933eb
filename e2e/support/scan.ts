import type { Browser, Locator, Page } from '@playwright/test'

import { pickFiles, pressDialogButton } from './device'
import { createOrganizedGroup, getLocalDate, openCreateForm } from './schedule'
import { test as base } from './test'

interface PickedFile {
  name: string
  mimeType: string
  buffer: Buffer
}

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

/** Returns a slightly tilted JPEG of a flyer with three games, which are 7, 14 and 21 days after today. */
export async function createFlyerPhoto(browser: Browser): Promise<PickedFile> {
  const games = [
    [formatPrintedDate(7), '9:00 AM', 'Hornets vs Comets', 'Maple School'],
    [formatPrintedDate(14), '10:30 AM', 'Hornets vs Foxes', 'Hillcrest Park'],
    [formatPrintedDate(21), '1:15 PM', 'Spring Cup', 'County Complex'],
  ]
  const rows = games.map((cells) => `<tr><td>${cells.join('<td>')}`).join('')
  const page = await browser.newPage({ viewport: { width: 1200, height: 1500 }, deviceScaleFactor: 1 })
  await page.setContent(`
    <style>
      body { margin: 0; padding: 60px; background: #b89b76; font: 28px sans-serif }
      main { height: 1220px; padding: 80px 50px; background: #fdfcf7; rotate: 1deg }
      table { width: 100%; border-collapse: collapse; text-align: left }
      th, td { padding: 36px 8px; border-bottom: 2px solid #999 }
    </style>
    <main>
      <h1>Riverside Youth Soccer</h1>
      <table><tr><th>Date<th>Time<th>Event<th>Location${rows}</table>
      <p>Bring water and shin guards.</p>
    </main>`)
  const buffer = await page.screenshot({ type: 'jpeg' })
  await page.close()
  return { name: 'flyer.jpg', mimeType: 'image/jpeg', buffer }
}

export function scanPhoto(page: Page, photo: PickedFile): Promise<void> {
  return pickFiles(page.getByRole('button', { name: 'Choose from library' }), photo)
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
