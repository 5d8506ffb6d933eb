import { spawnSync } from 'node:child_process'

import { unwrapResponse } from './support/backend'
import { inviteAllFamilies, saveReview, scanFlyerPhoto } from './support/scan'
import { createOrganizedGroup, openCreateForm, splitLocalTime } from './support/schedule'
import { expect, test } from './support/test'

/** A time at which the flyer's three dates are upcoming. */
const SCAN_TIME = new Date('2027-02-01T12:00:00-05:00')

const hasTesseract = spawnSync('tesseract', ['--version']).error === undefined

test('Tesseract reads a flyer into three events', async ({ backend, openApp }) => {
  test.skip(!hasTesseract && !process.env.CI, 'tesseract is not on PATH')
  await backend.setClockOffset(Math.round((SCAN_TIME.getTime() - Date.now()) / 1000))
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId, time: SCAN_TIME })
  await openCreateForm(page, 'Scan')

  await scanFlyerPhoto(page)
  await expect(page.getByText('3 dates still need invitees.')).toBeVisible({ timeout: 60_000 })
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled()
  await inviteAllFamilies(page)
  await saveReview(page)

  const params = { path: { groupId }, query: { from: SCAN_TIME.toISOString(), to: '2027-06-01T00:00:00Z' } }
  const { items } = await unwrapResponse(admin.api.GET('/groups/{groupId}/events', { params }))
  expect(items.map(({ title, start, location }) => ({ title, location, ...splitLocalTime(start) }))).toEqual([
    { title: 'Team Pictures', location: 'Riverside Park', date: '2027-03-06', time: '10:00' },
    { title: 'Pizza Night', location: 'Community Center', date: '2027-04-16', time: '18:00' },
    { title: 'Awards Picnic', location: 'Oak Hill Pavilion', date: '2027-05-22', time: '12:30' },
  ])
})
