import { spawnSync } from 'node:child_process'

import { createFlyerPhoto, inviteAllFamilies, saveReview, scanPhoto, test } from './support/scan'
import { getLocalTime, listSchedule } from './support/schedule'
import { expect } from './support/test'

const hasTesseract = spawnSync('tesseract', ['--version']).error === undefined

test.skip(!hasTesseract && !process.env.CI, 'tesseract is not on PATH')

// This test is in the clock project because that project's server has the real photo reader.
test('Tesseract reads a photo of a flyer into three events', async ({ organizer: { page, admin }, browser }) => {
  await scanPhoto(page, await createFlyerPhoto(browser))
  await expect(page.getByText('3 dates still need invitees.')).toBeVisible({ timeout: 60_000 })
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled()
  await inviteAllFamilies(page)
  await saveReview(page)

  const { events } = await listSchedule(admin)
  expect(events.map(({ title, start, location }) => [title, new Date(start).toISOString(), location])).toEqual([
    ['Hornets vs Comets', getLocalTime(7, '09:00'), 'Maple School'],
    ['Hornets vs Foxes', getLocalTime(14, '10:30'), 'Hillcrest Park'],
    ['Spring Cup', getLocalTime(21, '13:15'), 'County Complex'],
  ])
})
