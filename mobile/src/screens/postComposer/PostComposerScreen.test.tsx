import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { MAX_UPLOAD_BYTES } from '@/api/uploads'
import type { LocalFile } from '@/device/DeviceServices'
import { navigationRef } from '@/navigation/navigationRef'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import type { FakeDeviceServices } from '@/testing/fakeDeviceServices'
import { createPhotoFixture, createPostFixture } from '@/testing/postFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { PostComposerScreen } from './PostComposerScreen'

const POSTS_PATH = '/groups/{groupId}/posts'
const TEXT_LABEL = 'Share with U10 Hornets'

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }))

function createFile(name: string, sizeBytes = 1000): LocalFile {
  return { uri: `file:///${name}`, name, mimeType: 'application/pdf', sizeBytes }
}

/** Each upload succeeds, with the file's name as its id. */
async function renderComposer(postId?: string): Promise<FakeDeviceServices> {
  const { device } = renderScreen('PostComposer', PostComposerScreen, { groupId: TEST_GROUP_ID, postId })
  device.uploadFile.mockImplementation(async ({ file }) => ({
    status: 201,
    body: JSON.stringify({ id: file.name, kind: 'file' }),
  }))
  await screen.findByLabelText(TEXT_LABEL)
  return device
}

async function pickFiles(device: FakeDeviceServices, ...files: LocalFile[]) {
  device.pickDocuments.mockResolvedValue(files)
  await pressButton('File')
}

async function submitPost(): Promise<unknown> {
  fakeApi.respond('post', POSTS_PATH, createPostFixture())
  fakeApi.respond('patch', '/posts/{postId}', createPostFixture())
  await waitFor(() => expect(screen.getByRole('button', { name: 'Post' })).toBeEnabled())
  await pressButton('Post')
  await waitFor(() => expect(getCurrentRoute().name).toBe('Root'))
  return fakeApi.listRequests('post', POSTS_PATH).at(-1)?.body
}

it('keeps the first five files and names the limit', async () => {
  const device = await renderComposer()

  await pickFiles(device, ...['a', 'b', 'c', 'd', 'e', 'f'].map((name) => createFile(name)))

  expect(device.showAlert).toHaveBeenCalledWith({ title: 'A post can have up to 5 files.' })
  expect(await submitPost()).toMatchObject({ uploadIds: ['a', 'b', 'c', 'd', 'e'] })
})

it('names a file over 25 MB without sending it', async () => {
  const device = await renderComposer()

  await pickFiles(device, createFile('Video.mov', MAX_UPLOAD_BYTES + 1))

  expect(await screen.findByText('Video.mov: Files can be up to 25 MB.')).toBeOnTheScreen()
  expect(device.uploadFile).not.toHaveBeenCalled()
})

it('shows an upload’s progress and disables Post until it ends', async () => {
  const device = await renderComposer()
  device.uploadFile.mockImplementation(({ onProgress }) => new Promise(() => onProgress?.(0.4)))

  await pickFiles(device, createFile('Roster.pdf'))

  expect(await screen.findByRole('progressbar', { name: 'Uploading Roster.pdf' })).toHaveAccessibilityValue({ now: 40 })
  expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled()
})

it('retries only the upload that failed', async () => {
  const device = await renderComposer()
  device.uploadFile.mockRejectedValueOnce(new Error('connection lost'))
  await pickFiles(device, createFile('a'), createFile('b'))

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }))

  expect(await submitPost()).toMatchObject({ uploadIds: ['a', 'b'] })
  expect(device.uploadFile.mock.calls.map(([request]) => request.file.name)).toEqual(['a', 'b', 'a'])
})

it('aborts the upload of a removed file', async () => {
  const device = await renderComposer()
  device.uploadFile.mockImplementation(() => new Promise(() => {}))
  await pickFiles(device, createFile('Roster.pdf'))

  await pressButton('Remove Roster.pdf')

  expect(device.uploadFile.mock.lastCall?.[0].signal?.aborted).toBe(true)
})

it('keeps its content when saving fails', async () => {
  fakeApi.dropConnection('post', POSTS_PATH)
  const device = await renderComposer()
  await userEvent.paste(screen.getByLabelText(TEXT_LABEL), 'The roster')
  await pickFiles(device, createFile('Roster.pdf'))

  await pressButton('Post')

  await screen.findByText(/Can’t reach Cubby/)
  expect(await submitPost()).toMatchObject({ text: 'The roster', uploadIds: ['Roster.pdf'] })
})

it('asks before discarding a post that has only a file', async () => {
  const device = await renderComposer()
  device.confirm.mockResolvedValue(false)
  await pickFiles(device, createFile('Roster.pdf'))

  await act(async () => navigationRef.goBack())

  expect(getCurrentRoute().name).toBe('PostComposer')
})

it('offers a member no pin', async () => {
  await renderComposer()

  expect(screen.queryByText('Pin to top')).toBeNull()
})

it('keeps the other photos when an edit removes one', async () => {
  const post = createPostFixture({ attachments: ['a', 'b'].map(createPhotoFixture) })
  fakeApi.respond('get', '/posts/{postId}', post)
  fakeApi.respond('patch', '/posts/{postId}', post)
  await renderComposer(post.id)
  await pressButton('Remove a.jpg')

  await pressButton('Save')

  await waitFor(() => expect(getCurrentRoute().name).toBe('Root'))
  expect(fakeApi.listRequests('patch', '/posts/{postId}')[0]?.body).toMatchObject({ uploadIds: ['b'] })
})

it('sends an edit after a lost response with the same id', async () => {
  fakeApi.dropConnection('post', POSTS_PATH)
  await renderComposer()
  await userEvent.paste(screen.getByLabelText(TEXT_LABEL), 'Blue jerseys')
  await pressButton('Post')
  await screen.findByText(/Can’t reach Cubby/)

  await userEvent.paste(screen.getByLabelText(TEXT_LABEL), 'White jerseys')
  await submitPost()

  const [first, second] = fakeApi.listRequests('post', POSTS_PATH).map(({ body }) => body as object)
  expect(second).toEqual({ ...first, text: 'White jerseys' })
  expect(first).toHaveProperty('id')
})
