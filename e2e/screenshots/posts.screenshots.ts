import type { Locator, Page } from '@playwright/test'

import { unwrapResponse } from '../support/backend'
import { getVisibleText, goBack, pickFiles, pressDialogButton, setAirplaneMode } from '../support/device'
import { createComment, createPdfFile, createPost, openComposer, PHOTO_PATHS } from '../support/posts'
import { test } from '../support/test'
import { captureScreen } from './captureScreen'

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true })

/** Scrolls the list until it has mounted `target`, then centers `target`. */
async function scrollTo(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(8, 400)
  while ((await target.count()) === 0) await page.mouse.wheel(0, 300).then(() => page.waitForTimeout(300))
  await target.first().evaluate((element) => element.scrollIntoView({ block: 'center' }))
}

test('home of the sample group', async ({ backend, openApp }) => {
  const user = await backend.logIn('dana@example.com', 'cubby-dev-password')
  const { items: groups } = await unwrapResponse(user.api.GET('/groups'))
  const page = await openApp({ user, groupId: groups.find((group) => group.name === 'U10 Hornets')?.id })
  await getButton(page, /^Pinned/).waitFor()
  await captureScreen(page, 'home')

  await scrollTo(page, getButton(page, 'See the full schedule'))
  await captureScreen(page, 'home-end-of-upcoming')
  await scrollTo(page, getButton(page, /^Photo 1 of/))
  await captureScreen(page, 'home-photos')
  await getButton(page, /^Photo 1 of/)
    .first()
    .click()
  await captureScreen(page, 'post-photo-viewer')
})

test('home states', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  const page = await openApp({ user, groupId: group.id })
  await page.getByText('Nothing coming up').waitFor()
  await captureScreen(page, 'home-empty-organizer')

  const memberPage = await openApp({ user: await backend.createMember(group), groupId: group.id })
  await memberPage.getByText('Nothing coming up').waitFor()
  await captureScreen(memberPage, 'home-empty-member')

  await page.route('**/feed*', () => {})
  await backend.createGroup(user, { name: 'Room 12' })
  await page.reload()
  await page.getByRole('radio', { name: 'Room 12' }).click()
  await captureScreen(page, 'home-loading')
  await page.route('**/feed*', (route) => route.fulfill({ status: 503 }))
  await page.reload()
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'home-error')
})

test('post composer', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  await backend.createEvent(user, group.id, { title: 'Picture day' })
  await backend.createEvent(user, group.id, { title: 'vs. Blue Comets', type: 'game' })
  const page = await openApp({ user, groupId: group.id })
  await openComposer(page)
  await captureScreen(page, 'post-composer')

  await page.getByRole('textbox').fill('Picture day is tomorrow! Which package should the team order?')
  await getButton(page, 'Event').click()
  await page.getByRole('dialog').getByText('Picture day').waitFor()
  await captureScreen(page, 'post-composer-event-picker')
  await page.getByRole('dialog').getByText('Picture day').click()

  await page.route('**/uploads', () => {})
  await getButton(page, 'Photos').click()
  await pickFiles(getButton(page, 'Choose from library'), [...PHOTO_PATHS, ...PHOTO_PATHS, ...PHOTO_PATHS.slice(0, 1)])
  await pickFiles(getButton(page, 'File'), createPdfFile('Order form.pdf'))
  await captureScreen(page, 'post-composer-uploading')
  await setAirplaneMode(page, true)
  await page.unrouteAll()
  await getButton(page, 'Try again').waitFor()
  await captureScreen(page, 'post-composer-upload-failed')
  await setAirplaneMode(page, false)
  await getButton(page, 'Try again').click()

  await getButton(page, 'Link').click()
  await page.getByRole('textbox', { name: 'Link 1' }).fill('javascript:alert(1)')
  await getButton(page, 'Poll').click()
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Team photo only')
  await getButton(page, 'Post').click()
  await scrollTo(page, getButton(page, 'Add option'))
  await captureScreen(page, 'post-composer-errors')

  await page.getByRole('textbox', { name: 'Option 2' }).fill('Team photo and a portrait of each player')
  await page.getByRole('textbox', { name: 'Link 1' }).fill('example.com/picture-day')
  await page.getByRole('switch', { name: 'Pin to top' }).click()
  await getButton(page, 'Post').click()
  await page.getByRole('radio', { name: /^Team photo only/ }).click()
  await scrollTo(page, getButton(page, 'Photo 1 of 5'))
  await captureScreen(page, 'home-pinned-attachments')

  await getButton(page, /^Pinned/).click()
  await captureScreen(page, 'post-detail-attachments')
  await getButton(page, 'Post options').click()
  await captureScreen(page, 'post-menu')
  await pressDialogButton(page, 'Edit post')
  await captureScreen(page, 'post-edit')
})

test('post detail', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const group = await backend.createGroup(user)
  const member = await backend.createMember(group)
  const longNameMember = await backend.createMember(
    group,
    'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz'
  )
  const formerMember = await backend.createMember(group, 'Sam Ortiz')
  await createPost(formerMember, group.id, { text: 'Thank you all for a wonderful season. '.repeat(12) })
  await createPost(longNameMember, group.id, {
    text: `مرحبا بالجميع، التمرين غدا في الخامسة ⚽\n${'Goal'.repeat(20)}!`,
  })
  const poll = { options: ['Pizza', 'Tacos', 'Potluck in the park'], multi: true }
  const post = await createPost(member, group.id, { text: 'What should we eat at the end-of-season party? 🎉', poll })
  await unwrapResponse(formerMember.api.DELETE('/me'))
  const page = await openApp({ user, groupId: group.id })
  await scrollTo(page, getButton(page, 'Read more'))
  await captureScreen(page, 'home-long-text')

  await getVisibleText(page, 'What should we eat').click()
  await page.getByText('No comments yet').waitFor()
  await captureScreen(page, 'post-detail-no-comments')
  await createComment(user, post.id, 'I can book the picnic shelter: example.com/parks')
  await createComment(longNameMember, post.id, 'אנחנו נביא את הקינוח 🍰')
  await createComment(member, post.id, 'Perfect, thank you both!')
  await page.getByRole('checkbox', { name: /^Tacos/ }).click()
  await page.getByText('Perfect, thank you both!').waitFor()
  await captureScreen(page, 'post-detail')

  await setAirplaneMode(page, true)
  await page.getByRole('checkbox', { name: /^Pizza/ }).click()
  await page.getByRole('textbox').fill('See you there')
  await getButton(page, 'Send').click()
  await captureScreen(page, 'post-detail-offline')
  await page.getByRole('textbox').clear()
  await setAirplaneMode(page, false)

  await unwrapResponse(member.api.DELETE('/posts/{postId}', { params: { path: { postId: post.id } } }))
  await page.getByText('This post is no longer available').waitFor()
  await captureScreen(page, 'post-unavailable')
  await goBack(page)
})
