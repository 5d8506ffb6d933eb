import type { Backend } from './support/backend'
import { getVisibleText, openTab } from './support/device'
import { createOrganizedGroup, getLocalTime } from './support/schedule'
import { expect, test } from './support/test'

/** Moves the server's clock to `time` on the day that is `dayCount` days from today, and returns it for the app. */
async function moveClock(backend: Backend, dayCount: number, time: string): Promise<Date> {
  const instant = new Date(getLocalTime(dayCount, time))
  await backend.setClockOffset(Math.round((instant.getTime() - Date.now()) / 1000))
  return instant
}

test(
  'an event that has ended is on today’s calendar and not on Home',
  { tag: '@acceptance-10' },
  async ({ backend, openApp }) => {
    const { admin, groupId } = await createOrganizedGroup(backend)
    await backend.createEvent(admin, groupId, {
      title: 'Team photo',
      start: getLocalTime(1, '12:00'),
      end: getLocalTime(1, '12:05'),
    })

    const page = await openApp({ user: admin, groupId, time: await moveClock(backend, 1, '12:10') })
    await expect(getVisibleText(page, 'Nothing coming up')).toBeVisible()
    await openTab(page, 'Schedule')

    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible()
    await expect(page.getByRole('button', { name: 'Team photo' })).toBeVisible()
  }
)

test('"All my groups" flags an overlap with another group’s event', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const otherGroup = await backend.createGroup(admin, { name: 'Pack 41' })
  await backend.createEvent(admin, groupId, { start: getLocalTime(1, '12:00') })
  await backend.createEvent(admin, otherGroup.id, { title: 'Pinewood Derby', start: getLocalTime(1, '12:30') })
  const page = await openApp({ user: admin, groupId, time: await moveClock(backend, 1, '09:00') })

  await openTab(page, 'Schedule')
  await page.getByRole('radio', { name: 'All my groups' }).click()

  await expect(page.getByRole('button', { name: 'Pack 41 Pinewood Derby' })).toBeVisible()
  await expect(getVisibleText(page, 'Overlaps Pinewood Derby (Pack 41)')).toBeVisible()
})
