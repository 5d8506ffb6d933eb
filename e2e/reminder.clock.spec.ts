import { getTimeFromNow, unwrapResponse } from './support/backend'
import { getPushBanner, openTab } from './support/device'
import { expect, test } from './support/test'

/** Longer than the interval of the reminder job. */
const REMINDER_JOB_WAIT_MS = 8000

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
    const setMinutesBeforeStart = (minuteCount: number) =>
      backend.setClockOffset(Math.ceil((Date.parse(event.start) - Date.now()) / 1000) - minuteCount * 60)

    await setMinutesBeforeStart(31)
    await page.waitForTimeout(REMINDER_JOB_WAIT_MS)
    await expect(getPushBanner(page)).toBeHidden()
    await setMinutesBeforeStart(30)

    await expect(getPushBanner(page)).toHaveAccessibleName(/U10 Hornets.*Blue Comets/, {
      timeout: 4 * REMINDER_JOB_WAIT_MS,
    })
    await getPushBanner(page).click()
    await expect(page.getByRole('heading', { name: 'vs. Blue Comets' })).toBeVisible()
  }
)
