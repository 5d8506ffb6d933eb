import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'

import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { createThreadFixture } from '@/testing/chatFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { CreateThreadScreen } from './CreateThreadScreen'

const THREADS_PATH = '/groups/{groupId}/threads'

async function submitTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Topic name'), title)
  await userEvent.press(screen.getByRole('button', { name: 'Start topic' }))
}

beforeEach(() => {
  renderScreen('CreateThread', CreateThreadScreen, { groupId: TEST_GROUP_ID }, { otherRoutes: ['Thread'] })
})

it('rejects a title of more than 60 characters', async () => {
  await submitTitle('a'.repeat(61))

  expect(await screen.findByText('Use 60 characters or fewer')).toBeOnTheScreen()
})

it('repeats the thread id when it retries after a lost response', async () => {
  fakeApi.dropConnection('post', THREADS_PATH)
  await submitTitle('Saturday carpool')
  await waitFor(() => expect(fakeApi.listRequests('post', THREADS_PATH)).toHaveLength(1))
  fakeApi.respond('post', THREADS_PATH, createThreadFixture())

  await submitTitle('Saturday carpool')

  await waitFor(() => expect(getCurrentRoute().name).toBe('Thread'))
  const [firstRequest, secondRequest] = fakeApi.listRequests('post', THREADS_PATH)
  expect(secondRequest?.body).toEqual(firstRequest?.body)
})
