import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { navigationRef } from '@/navigation/navigationRef'
import { createReviewItem } from '@/schedule/reviewItems'
import { startReview } from '@/stores/scanReviewStore'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { respondWithGroup } from '@/testing/groupFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'
import { createScanItemFixture } from '@/testing/scanFixtures'
import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { ScanReviewScreen } from './ScanReviewScreen'

const BATCH_PATH = '/groups/{groupId}/event-batches'
const PAST_START = '2027-02-27T09:00:00-05:00'

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))
const getSaveButton = () => screen.getByRole('button', { name: /^Save/ })

async function renderReview(...overrides: Partial<Schemas['ScanItem']>[]) {
  const items = overrides.map((item) => createReviewItem(createScanItemFixture(item), 'household-1'))
  respondWithGroup()
  startReview(items)
  const { device } = renderScreen('ScanReview', ScanReviewScreen, { groupId: TEST_GROUP_ID })
  await screen.findByText(/^Found/)
  return { device, items }
}

function inviteAllFamilies() {
  pressButton('Choose invitees for all')
  fireEvent.press(screen.getByRole('radio', { name: /All families/ }))
  pressButton(/^Apply/)
}

async function saveReview(events = [createEventFixture()]) {
  fakeApi.respond('post', BATCH_PATH, { items: events })
  fireEvent.press(getSaveButton())
  await waitFor(() => expect(getCurrentRoute().name).toBe('Root'))
  return fakeApi.listRequests('post', BATCH_PATH).map((request) => request.body)
}

describe('ScanReviewScreen', () => {
  beforeEach(() => setCurrentTime())

  it('disables Save and says why while an item has no invitees', async () => {
    await renderReview({ isAppointment: true }, {})

    expect(getSaveButton()).toBeDisabled()
    expect(screen.getByText('1 date still needs invitees. Nothing is saved yet.')).toBeVisible()
  })

  it('disables Save until the past items are removed', async () => {
    await renderReview({ start: PAST_START }, { start: PAST_START }, {})
    inviteAllFamilies()
    expect(getSaveButton()).toBeDisabled()

    pressButton('Remove 2 past dates')

    expect(getSaveButton()).toBeEnabled()
  })

  it.each([
    ['isDuplicate', 'Already on the schedule'],
    ['isAllDayGuessed', 'We couldn’t find a time, so this is all day.'],
    ['isMeridiemGuessed', 'We guessed AM or PM. Check the time.'],
    ['isDateOrderGuessed', 'Day and month may be swapped.'],
  ])('shows the flag %s', async (flag, expectedText) => {
    await renderReview({ [flag]: true })

    expect(screen.getByText(expectedText)).toBeVisible()
  })

  it('restores a removed item on Undo', async () => {
    await renderReview({ title: 'Spring Cup' }, {})
    pressButton('Remove Spring Cup')
    expect(screen.queryByText('Spring Cup')).toBeNull()

    pressButton('Undo')

    expect(await screen.findByText('Spring Cup')).toBeVisible()
  })

  it('saves only the items that match the filter', async () => {
    await renderReview({}, {}, { title: 'Hornets vs Foxes' }, {}, {})
    inviteAllFamilies()

    fireEvent.changeText(screen.getByLabelText('Filter by team name'), 'hornets')

    expect(await saveReview()).toMatchObject([{ items: [{ title: 'Hornets vs Foxes' }] }])
  })

  it('sends the same ids again after a lost response', async () => {
    const { items } = await renderReview({ isAppointment: true })
    fakeApi.dropConnection('post', BATCH_PATH)
    fireEvent.press(getSaveButton())
    await screen.findByText(/^Can’t reach Cubby/)

    const bodies = await saveReview()

    const expectedBody = { items: [{ id: items[0]?.id }] }
    expect(bodies).toMatchObject([expectedBody, expectedBody])
  })

  it('names an item that was removed after a lost response', async () => {
    const { items } = await renderReview({ title: 'Spring Cup' }, {})
    inviteAllFamilies()
    fakeApi.dropConnection('post', BATCH_PATH)
    fireEvent.press(getSaveButton())
    await screen.findByText(/^Can’t reach Cubby/)

    pressButton('Remove Spring Cup')

    const [, retryBody] = await saveReview()
    expect(retryBody).toMatchObject({ items: [{ id: items[1]?.id }], removedIds: [items[0]?.id] })
  })

  it('names the item that the server refused', async () => {
    await renderReview({}, { title: 'Spring Cup' })
    inviteAllFamilies()
    fakeApi.fail('post', BATCH_PATH, 400, 'past_time', 'items.1.start')

    fireEvent.press(getSaveButton())

    expect(await screen.findByText('Spring Cup, Sat, Mar 6: Pick a future time')).toBeVisible()
  })

  it('stays open when the user declines to discard', async () => {
    const { device } = await renderReview({})
    device.confirm.mockResolvedValue(false)

    await act(async () => navigationRef.goBack())

    expect(getCurrentRoute().name).toBe('ScanReview')
  })
})
