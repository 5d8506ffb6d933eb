import { screen, userEvent } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { fakeApi } from '@/testing/fakeApi'
import type { FakeDeviceServices } from '@/testing/fakeDeviceServices'
import { respondWithGroup } from '@/testing/groupFixtures'
import { createPhotoFixture, createPollFixture, createPostFixture } from '@/testing/postFixtures'
import { getCurrentRoute, renderElement } from '@/testing/renderScreen'

import { PostCard } from './PostCard'

function renderCard(overrides: Partial<Schemas['Post']> = {}) {
  return renderElement(<PostCard post={createPostFixture(overrides)} />, { otherRoutes: ['PhotoViewer', 'PostDetail'] })
}

async function listMenuLabels(device: FakeDeviceServices) {
  await userEvent.press(screen.getByRole('button', { name: /^Options for the post/ }))
  return device.showActionSheet.mock.lastCall?.[0].actions.map((action) => action.label)
}

it('names a deleted account "Former member"', async () => {
  renderCard({ author: undefined })

  expect(await screen.findByText('Former member')).toBeOnTheScreen()
})

it('counts the photos that the grid omits', async () => {
  renderCard({ attachments: ['a', 'b', 'c', 'd', 'e', 'f'].map(createPhotoFixture) })

  expect(await screen.findByText('+2')).toBeOnTheScreen()
})

it('opens the viewer at the tapped photo', async () => {
  const photos = ['a', 'b', 'c'].map(createPhotoFixture)
  renderCard({ attachments: photos })

  await userEvent.press(screen.getByRole('button', { name: 'Photo 2 of 3' }))

  expect(getCurrentRoute()).toEqual({ name: 'PhotoViewer', params: { photos, initialIndex: 1 } })
})

it('reports a file that cannot be downloaded', async () => {
  const { device } = renderCard({ attachments: [{ ...createPhotoFixture('a'), kind: 'file', name: 'Roster.pdf' }] })
  device.openRemoteFile.mockRejectedValue(new Error('connection lost'))

  await userEvent.press(screen.getByRole('button', { name: /Roster\.pdf/ }))

  expect(device.showAlert).toHaveBeenCalledWith({ title: expect.stringContaining('Can’t reach Cubby') })
})

it('shows a vote before the server answers', async () => {
  fakeApi.respond('put', '/posts/{postId}/vote', () => new Promise(() => {}))
  renderCard({ poll: createPollFixture() })

  await userEvent.press(screen.getByRole('radio', { name: 'Tacos, 1 vote' }))

  expect(await screen.findByRole('radio', { name: 'Tacos, 2 votes' })).toBeChecked()
})

it('reverts a failed vote and shows the reason', async () => {
  fakeApi.dropConnection('put', '/posts/{postId}/vote')
  renderCard({ poll: createPollFixture() })

  await userEvent.press(screen.getByRole('radio', { name: 'Tacos, 1 vote' }))

  await screen.findByText(/Can’t reach Cubby/)
  expect(screen.getByRole('radio', { name: 'Pizza, 1 vote' })).toBeChecked()
})

it('lets a member edit and delete their own post, but not pin it', async () => {
  const author = { id: 'user-1', displayName: 'Dana Whitfield' }
  const { device } = renderCard({ author, canEdit: true, canDelete: true })

  expect(await listMenuLabels(device)).toEqual(['Edit post', 'Copy text', 'Delete post'])
})

it('lets an organizer unpin another member’s post', async () => {
  respondWithGroup({ role: 'admin' })
  const { device, queryClient } = renderCard({ pinned: true })
  await queryClient.refetchQueries()

  expect(await listMenuLabels(device)).toContain('Unpin')
})

it.each([
  { commentCount: 0, label: 'Comment', isCommenting: true },
  { commentCount: 2, label: '2 comments', isCommenting: false },
])('opens the post with isCommenting $isCommenting on "$label"', async ({ commentCount, label, isCommenting }) => {
  renderCard({ commentCount })

  await userEvent.press(await screen.findByRole('button', { name: label }))

  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { isCommenting } })
})
