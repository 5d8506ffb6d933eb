import type { Page } from '@playwright/test'

import { getTimeFromNow, type Backend } from './support/backend'
import { getVisibleText, goBack, pickFiles, pressDialogButton, setAirplaneMode } from './support/device'
import { createPdfFile, createPost, openComposer, PHOTO_PATHS } from './support/posts'
import { expect, test } from './support/test'

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })
const getPostInput = (page: Page) => page.getByRole('textbox', { name: 'Share with U10 Hornets' })

async function createGroupWithMember(backend: Backend) {
  const admin = await backend.createUser()
  const group = await backend.createGroup(admin)
  return { admin, groupId: group.id, member: await backend.createMember(group) }
}

test('a post with photos and a file reaches a member, who opens both', async ({ backend, openApp }) => {
  const { admin, member, groupId } = await createGroupWithMember(backend)
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })

  await openComposer(adminPage)
  await getPostInput(adminPage).fill('Picture day!')
  await getButton(adminPage, 'Photos').click()
  await pickFiles(getButton(adminPage, 'Choose from library'), PHOTO_PATHS)
  await pickFiles(getButton(adminPage, 'File'), createPdfFile('Order form.pdf'))
  await getButton(adminPage, 'Post').click()

  const downloadEvent = memberPage.waitForEvent('download')
  await getButton(memberPage, /^Order form\.pdf/).click()
  expect((await downloadEvent).suggestedFilename()).toBe('Order form.pdf')
  await getButton(memberPage, 'Photo 1 of 2').click()
  // The source file is 1,024 pixels wide, and its thumbnail is narrower.
  await expect(memberPage.getByRole('img', { name: 'Photo 1 of 2' })).toHaveJSProperty('naturalWidth', 1024)
})

test('a swipe in the photo viewer shows the next photo', async ({ backend, openApp }) => {
  const { admin, groupId } = await createGroupWithMember(backend)
  const page = await openApp({ user: admin, groupId })
  await openComposer(page)
  await getButton(page, 'Photos').click()
  await pickFiles(getButton(page, 'Choose from library'), PHOTO_PATHS)
  await getButton(page, 'Post').click()
  await getButton(page, 'Photo 1 of 2').click()
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeInViewport()

  await page.mouse.move(380, 150)
  await page.mouse.down()
  await page.mouse.move(10, 150, { steps: 12 })
  await page.mouse.up()

  await expect(getVisibleText(page, '2 of 2')).toBeVisible()
})

test('an upload that failed offline is retried, and the text is kept', async ({ backend, openApp }) => {
  const { admin, groupId } = await createGroupWithMember(backend)
  const page = await openApp({ user: admin, groupId })
  await openComposer(page)
  await getPostInput(page).fill('The season calendar')
  await setAirplaneMode(page, true)
  await pickFiles(getButton(page, 'File'), createPdfFile('Season.pdf'))
  await expect(page.getByText(/^Can’t reach Cubby/)).toBeVisible()

  await setAirplaneMode(page, false)
  await getButton(page, 'Try again').click()
  await getButton(page, 'Post').click()

  await expect(getButton(page, /^Season\.pdf/)).toBeVisible()
  await expect(getVisibleText(page, 'The season calendar')).toBeVisible()
})

test('a vote appears live on another device', async ({ backend, openApp }) => {
  const { admin, member, groupId } = await createGroupWithMember(backend)
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })
  await openComposer(adminPage)
  await getPostInput(adminPage).fill('Team dinner?')
  await getButton(adminPage, 'Poll').click()
  await adminPage.getByRole('textbox', { name: 'Option 1' }).fill('Pizza')
  await adminPage.getByRole('textbox', { name: 'Option 2' }).fill('Tacos')
  await getButton(adminPage, 'Post').click()

  await memberPage.getByRole('radio', { name: 'Tacos, 0 votes' }).click()

  await expect(memberPage.getByRole('radio', { name: 'Tacos, 1 vote' })).toBeChecked()
  await expect(adminPage.getByRole('radio', { name: 'Tacos, 1 vote' })).not.toBeChecked()
})

test('a comment appears live on another device and is counted on Home', async ({ backend, openApp }) => {
  const { admin, member, groupId } = await createGroupWithMember(backend)
  await createPost(admin, groupId, { text: 'Who has the cones?' })
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })
  await getButton(adminPage, 'Comment').click()
  await getButton(memberPage, 'Comment').click()

  await memberPage.getByRole('textbox', { name: 'Add a comment' }).fill('They’re in my car 🚗')
  await getButton(memberPage, 'Send').click()

  await expect(getVisibleText(adminPage, 'They’re in my car 🚗')).toBeVisible()
  await goBack(adminPage)
  await expect(getButton(adminPage, '1 comment')).toBeVisible()
})

test('an author’s edit shows on Home', async ({ backend, openApp }) => {
  const { member, groupId } = await createGroupWithMember(backend)
  await createPost(member, groupId, { text: 'Meet at the north gate' })
  const page = await openApp({ user: member, groupId })

  await getButton(page, 'Options for the post by Priya Nair').click()
  await pressDialogButton(page, 'Edit post')
  await getPostInput(page).fill('Meet at the south gate')
  await getButton(page, 'Save').click()

  await expect(getVisibleText(page, /Edited$/)).toBeVisible()
  await expect(getVisibleText(page, 'Meet at the south gate')).toBeVisible()
})

test('an organizer’s pin reaches a member’s Home', async ({ backend, openApp }) => {
  const { admin, member, groupId } = await createGroupWithMember(backend)
  await createPost(member, groupId, { text: 'Gold jerseys for home games' })
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })
  await memberPage.getByRole('heading', { name: 'Latest posts' }).waitFor()

  await getButton(adminPage, 'Options for the post by Priya Nair').click()
  await pressDialogButton(adminPage, 'Pin to top')

  await expect(getButton(memberPage, 'Pinned · Priya Nair')).toBeVisible()
  await expect(memberPage.getByRole('heading', { name: 'Latest posts' })).toBeHidden()
})

test('a post that is deleted while it is open says so', async ({ backend, openApp }) => {
  const { admin, member, groupId } = await createGroupWithMember(backend)
  await createPost(member, groupId, { text: 'Selling cleats' })
  const adminPage = await openApp({ user: admin, groupId })
  const memberPage = await openApp({ user: member, groupId })
  await getVisibleText(memberPage, 'Selling cleats').click()
  await getVisibleText(adminPage, 'Selling cleats').click()

  await getButton(adminPage, 'Post options').click()
  await pressDialogButton(adminPage, 'Delete post')
  await pressDialogButton(adminPage, 'Delete')

  await expect(getVisibleText(memberPage, 'This post is no longer available')).toBeVisible()
  await expect(getButton(adminPage, 'Invite families')).toBeVisible()
})

test('an event and its linked post leave the open Home when the event ends', async ({ backend, openApp }) => {
  const { admin, groupId } = await createGroupWithMember(backend)
  const event = await backend.createEvent(admin, groupId, { start: getTimeFromNow(10), end: getTimeFromNow(40) })
  const page = await openApp({ user: admin, groupId, time: new Date() })
  await openComposer(page)
  await getPostInput(page).fill('Bring water')
  await getButton(page, 'Event').click()
  await page.getByRole('dialog').getByRole('button', { name: event.title }).click()
  await getButton(page, 'Post').click()
  await getButton(page, 'Comment').waitFor()
  await setAirplaneMode(page, true)

  await page.clock.fastForward('41:00')

  await expect(getVisibleText(page, 'Nothing coming up')).toBeVisible()
  await expect(getVisibleText(page, 'Bring water')).toBeHidden()
})

test('scrolling Home loads earlier posts', async ({ backend, openApp }) => {
  const { admin, groupId } = await createGroupWithMember(backend)
  for (let number = 1; number <= 25; number++) await createPost(admin, groupId, { text: `Update ${number}.` })
  const page = await openApp({ user: admin, groupId })

  await getVisibleText(page, 'Update 25.').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(getVisibleText(page, 'Update 1.')).toBeInViewport({ timeout: 1000 })
  }).toPass()
})
