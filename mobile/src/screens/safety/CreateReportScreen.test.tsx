import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { getErrorMessage, NetworkError } from '@/api/errors'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'

import { CreateReportScreen } from './CreateReportScreen'

const REPORTS_PATH = '/groups/{groupId}/reports'

const pressSubmit = () => userEvent.press(screen.getByRole('button', { name: 'Send report' }))

async function submitReport(note: string) {
  await userEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }))
  fireEvent.changeText(screen.getByLabelText('Note'), note)
  await pressSubmit()
}

beforeEach(() => {
  renderScreen('CreateReport', CreateReportScreen, { groupId: TEST_GROUP_ID, targetType: 'post', targetId: 'post-1' })
})

it('sends the target, the reason and the note', async () => {
  fakeApi.respond('post', REPORTS_PATH, undefined)

  await submitReport('Third time today')

  await screen.findByText('Report sent. Thank you.')
  expect(fakeApi.listRequests('post', REPORTS_PATH)).toMatchObject([
    { body: { targetType: 'post', targetId: 'post-1', reason: 'spam', note: 'Third time today' } },
  ])
})

it('requires a reason', async () => {
  await pressSubmit()

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen()
})

it('keeps the note when the request fails', async () => {
  fakeApi.dropConnection('post', REPORTS_PATH)

  await submitReport('Third time today')

  await screen.findByText(getErrorMessage(new NetworkError(undefined)))
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Third time today')
})

it('sends an edit after a lost response with the same id', async () => {
  fakeApi.dropConnection('post', REPORTS_PATH)
  await submitReport('Third time today')
  await screen.findByText(getErrorMessage(new NetworkError(undefined)))
  fakeApi.respond('post', REPORTS_PATH, undefined)

  await submitReport('Fourth time today')

  await screen.findByText('Report sent. Thank you.')
  const [first, second] = fakeApi.listRequests('post', REPORTS_PATH).map(({ body }) => body as object)
  expect(second).toEqual({ ...first, note: 'Fourth time today' })
  expect(first).toHaveProperty('id')
})
