import { openTab } from './support/device'
import { createOrganizedGroup } from './support/schedule'
import { expect, test } from './support/test'

test('a swipe across the month shows another month and selects no date', async ({ backend, openApp }) => {
  const { admin, groupId } = await createOrganizedGroup(backend)
  const page = await openApp({ user: admin, groupId })
  await openTab(page, 'Schedule')

  await page
    .getByRole('radio', { name: /^Saturday/ })
    .first()
    .hover()
  await page.mouse.down()
  await page.mouse.move(60, 240, { steps: 8 })
  await page.mouse.up()

  await expect(page.getByRole('button', { name: 'Go to this month' })).toBeVisible()
  await expect(page.getByRole('radio', { name: /day, /, checked: true })).toBeHidden()
})
