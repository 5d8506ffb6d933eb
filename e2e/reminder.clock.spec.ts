import { getTimeFromNow, unwrapResponse } from './support/backend'
import { getPushBanner, openTab } from './support/device'
import { expect, test } from './support/test'

/** Covers several runs of the reminder job and the delivery of a push. */
const REMINDER_TIMEOUT_MS = 30_000

test(
  'a 30-minute reminder arrives 30 minutes before the start and names the group',
  { tag: '@acceptance-7' },
  async ({ backend, openApp }) => {
    const user = await backend.createUser()
    const group = await backend.createGroup(user)
    const page = await openApp({ user, groupId: group.id, push: 'granted' })
    await openTab(page, 'Profile')
    await page.getByRole('button', { name: /^Reminders/ }).click()
    await page.getByRole('radio', { name: '30 min before' }).click()
    await expect.poll(async () => (await unwrapResponse(user.api.GET('/me'))).reminderLeadMin).toBe(30)
    const event = await backend.createEvent(user, group.id, { title: 'vs. Blue Comets', start: getTimeFromNow(45) })
    // The reminder of this earlier event shows that the job has run at a time when the other one is not due.
    await backend.createEvent(user, group.id, { title: 'Warm-up', start: getTimeFromNow(42) })
    const setMinutesBeforeStart = (minuteCount: number) =>
      backend.setClockOffset(Math.ceil((Date.parse(event.start) - Date.now()) / 1000) - minuteCount * 60)

    await setMinutesBeforeStart(32)
    await expect(getPushBanner(page)).toHaveAccessibleName(/Warm-up/, { timeout: REMINDER_TIMEOUT_MS })
    expect((await unwrapResponse(user.api.GET('/me/notifications'))).items).toHaveLength(1)
    await setMinutesBeforeStart(30)

    await expect(getPushBanner(page)).toHaveAccessibleName(/U10 Hornets.*Blue Comets/, { timeout: REMINDER_TIMEOUT_MS })
    await getPushBanner(page).click()
    await expect(page.getByRole('heading', { name: 'vs. Blue Comets' })).toBeVisible()
  }
)
