import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { fakeApi } from '@/testing/fakeApi'
import { createCommentFixture, createPostFixture } from '@/testing/postFixtures'
import { renderScreen } from '@/testing/renderScreen'

import { PostDetailScreen } from './PostDetailScreen'

const COMMENTS_PATH = '/posts/{postId}/comments'

const renderDetail = () => renderScreen('PostDetail', PostDetailScreen, { postId: 'post-1' })
const pressSend = () => userEvent.press(screen.getByRole('button', { name: 'Send' }))
const enterComment = async (text: string) => userEvent.paste(await screen.findByLabelText('Add a comment'), text)
const listSentIds = () => fakeApi.listRequests('post', COMMENTS_PATH).map(({ body }) => (body as { id: string }).id)

async function sendFailingComment(text: string) {
  fakeApi.dropConnection('post', COMMENTS_PATH)
  await enterComment(text)
  await pressSend()
  await screen.findByText(/Can’t reach Cubby/)
}

beforeEach(() => {
  fakeApi.respond('get', '/posts/{postId}', createPostFixture())
  fakeApi.respond('get', COMMENTS_PATH, { items: [] })
})

it('lists comments oldest first', async () => {
  const items = ['Reply two', 'Reply one'].map((text) => createCommentFixture({ id: text, text }))
  fakeApi.respond('get', COMMENTS_PATH, { items })

  renderDetail()

  const [firstComment] = await screen.findAllByText(/^Reply/)
  expect(firstComment).toHaveTextContent('Reply one')
})

it('focuses the comment box when it is opened for commenting', async () => {
  renderScreen('PostDetail', PostDetailScreen, { postId: 'post-1', isCommenting: true })

  expect(await screen.findByLabelText('Add a comment')).toHaveProp('autoFocus', true)
})

it('loads earlier comments on request', async () => {
  fakeApi.respond('get', COMMENTS_PATH, ({ query }) =>
    query.cursor
      ? { items: [createCommentFixture({ id: 'first', text: 'Reply one' })] }
      : { items: [createCommentFixture({ id: 'second', text: 'Reply two' })], nextCursor: 'cursor' }
  )
  renderDetail()

  await userEvent.press(await screen.findByRole('button', { name: 'Show earlier comments' }))

  expect(await screen.findByText('Reply one')).toBeOnTheScreen()
})

it('clears the text box once the comment is saved', async () => {
  fakeApi.respond('post', COMMENTS_PATH, createCommentFixture({ text: 'See you there' }))
  renderDetail()
  await enterComment('See you there')

  await pressSend()

  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''))
})

it('keeps the text of a comment that fails', async () => {
  renderDetail()

  await sendFailingComment('See you there')

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('See you there')
})

it('keeps a draft after the screen closes', async () => {
  renderDetail()
  await enterComment('Can anyone')

  act(() => navigationRef.goBack())
  act(() => navigationRef.navigate('PostDetail', { postId: 'post-1' }))

  expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Can anyone')
})

it('clears the text box when a comment whose response was lost appears in the list', async () => {
  const { queryClient } = renderDetail()
  await sendFailingComment('See you there')
  const [id] = listSentIds()
  fakeApi.respond('get', COMMENTS_PATH, { items: [createCommentFixture({ id, text: 'See you there' })] })

  await act(() => queryClient.invalidateQueries())

  await waitFor(() => expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue(''))
  expect(screen.queryByText(/Can’t reach Cubby/)).toBeNull()
})

it('sends an edit after a lost response with the same id', async () => {
  renderDetail()
  await sendFailingComment('See you at 5')

  await sendFailingComment('See you at 6')

  const [id] = listSentIds()
  expect(fakeApi.listRequests('post', COMMENTS_PATH)[1]?.body).toEqual({ id, text: 'See you at 6' })
})

it('refuses a comment of more than 4,000 characters', async () => {
  renderDetail()

  await enterComment('a'.repeat(4001))

  expect(screen.getByText('Use 4,000 characters or fewer')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})
