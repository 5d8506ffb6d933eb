import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'
import { createEventFixture, createSeriesFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { EventFormScreen } from './EventFormScreen'

const renderForm = (eventId?: string) => renderScreen('EventForm', EventFormScreen, { groupId: TEST_GROUP_ID, eventId })
const pressSave = () => fireEvent.press(screen.getByRole('button', { name: /^Save/ }))
const waitUntilClosed = () => waitFor(() => expect(getCurrentRoute().name).toBe('Root'))

/** Edits the location, and saves it after another user has changed the notes. */
async function saveConflictingEdit() {
  fakeApi.respond('get', '/events/{eventId}', createEventFixture())
  renderForm('event-1')
  fireEvent.changeText(await screen.findByLabelText('Location'), 'Field 2')
  fakeApi.respond('get', '/events/{eventId}', createEventFixture({ notes: 'Bring water', version: 2 }))
  fakeApi.fail('patch', '/events/{eventId}', 409, 'version_conflict', 'version')
  pressSave()
  await screen.findByText(/^Someone else just changed this/)
}

describe('EventFormScreen', () => {
  beforeEach(() => setCurrentTime())

  it('sends an edit after a lost response with the same id', async () => {
    fakeApi.dropConnection('post', '/groups/{groupId}/events')
    renderForm()
    fireEvent.changeText(screen.getByLabelText('Title'), 'Practice')
    pressSave()
    await screen.findByText(/^Can’t reach Cubby/)
    fakeApi.respond('post', '/groups/{groupId}/events', { items: [createEventFixture()] })

    fireEvent.changeText(screen.getByLabelText('Title'), 'Scrimmage')
    pressSave()
    await waitUntilClosed()

    const [firstRequest, secondRequest] = fakeApi.listRequests('post', '/groups/{groupId}/events')
    expect(firstRequest?.body).toHaveProperty('id')
    expect(secondRequest?.body).toEqual({ ...(firstRequest?.body as object), title: 'Scrimmage' })
  })

  it('invites only the user’s household for "Only my family"', async () => {
    fakeApi.respond('post', '/groups/{groupId}/events', { items: [createEventFixture()] })
    renderForm()
    fireEvent.changeText(screen.getByLabelText('Title'), 'Dentist')

    fireEvent.press(await screen.findByRole('radio', { name: /Only my family/ }))
    pressSave()
    await waitUntilClosed()

    expect(fakeApi.listRequests('post', '/groups/{groupId}/events')).toMatchObject([
      { body: { invitedHouseholdIds: ['household-1'] } },
    ])
  })

  it('shows the typed input beside the other user’s change after a version conflict', async () => {
    await saveConflictingEdit()

    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Field 2')
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring water')
  })

  it('saves only the user’s change, at the new version, after a version conflict', async () => {
    await saveConflictingEdit()
    fakeApi.respond('patch', '/events/{eventId}', createEventFixture())

    pressSave()
    await waitUntilClosed()

    expect(fakeApi.listRequests('patch', '/events/{eventId}').at(-1)?.body).toEqual({ location: 'Field 2', version: 2 })
  })

  it('does not apply the separate values of a detached date to its series', async () => {
    fakeApi.respond(
      'get',
      '/events/{eventId}',
      createEventFixture({ seriesId: 'series-1', detached: true, location: 'Gym' })
    )
    fakeApi.respond('get', '/series/{seriesId}', createSeriesFixture())
    fakeApi.respond('patch', '/series/{seriesId}', { items: [], changedCount: 7, notifiedHouseholdCount: 2 })
    renderForm('event-1')
    fireEvent.changeText(await screen.findByLabelText('Spots'), '12')

    fireEvent.press(screen.getByRole('radio', { name: 'All upcoming dates' }))
    pressSave()
    await waitUntilClosed()

    expect(fakeApi.listRequests('patch', '/series/{seriesId}')[0]?.body).toEqual({ spots: 12, version: 1 })
  })
})
