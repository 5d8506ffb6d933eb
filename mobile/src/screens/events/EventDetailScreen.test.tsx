import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'
import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { EventDetailScreen } from './EventDetailScreen'

function renderEvent(overrides: Partial<Schemas['Event']> = {}) {
  fakeApi.respond('get', '/events/{eventId}', createEventFixture(overrides))
  fakeApi.respond('get', '/events/{eventId}/signups', { items: [] })
  return renderScreen('EventDetail', EventDetailScreen, { eventId: 'event-1' })
}

describe('EventDetailScreen', () => {
  beforeEach(() => setCurrentTime())

  it('shows the reminder at the user’s lead time before the start', async () => {
    renderEvent()

    expect(await screen.findByText(/^Reminder at 8:00\sAM$/)).toBeOnTheScreen()
  })

  it.each([
    { now: '2027-03-04T12:00:00-05:00', expected: 'Game · In 2 days' },
    { now: '2027-03-05T23:00:00-05:00', expected: 'Game · Tomorrow' },
    { now: '2027-03-06T09:30:00-05:00', expected: 'Game · Today' },
    { now: '2027-03-06T11:00:00-05:00', expected: 'Game' },
  ])('shows "$expected" at $now', async ({ now, expected }) => {
    setCurrentTime(now)

    renderEvent()

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('opens the location in the maps app', async () => {
    const { device } = renderEvent()

    fireEvent.press(await screen.findByRole('link', { name: /Get directions/ }))

    expect(device.openMaps).toHaveBeenCalledWith('Maple Middle School')
  })

  it('shares the title, date, time and location as text', async () => {
    const { device } = renderEvent()

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }))

    expect(device.shareText.mock.lastCall?.[0]).toMatch(
      /^vs. Blue Comets\nSaturday, March 6\n9:00 – 10:15\sAM\nMaple Middle School$/
    )
  })

  it('removes one child from the RSVP', async () => {
    const children = [
      { id: 'child-1', name: 'Theo' },
      { id: 'child-2', name: 'Zuri' },
    ]
    const sharing = { sharePhone: false, shareEmail: false, shareChildren: true }
    fakeApi.respond('get', '/groups/{groupId}/household', {
      id: 'household-1',
      name: 'Okafor family',
      adults: [],
      hasAdmin: false,
      children,
      ...sharing,
    })
    fakeApi.respond('put', '/events/{eventId}/rsvp', createEventFixture())
    renderEvent({ myRsvp: { answer: 'going' } })

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Theo' }))

    await waitFor(() =>
      expect(fakeApi.listRequests('put', '/events/{eventId}/rsvp')).toMatchObject([
        { body: { answer: 'going', childIds: ['child-2'] } },
      ])
    )
  })

  it('offers no changes to an event that has ended', async () => {
    setCurrentTime('2027-03-06T12:00:00-05:00')
    renderEvent({ canEdit: true })

    await screen.findByText('Ended')

    expect(screen.queryByRole('button', { name: /^(Cancel|Delete) event$/ })).not.toBeOnTheScreen()
  })

  it('says that a deleted event is no longer available', async () => {
    fakeApi.fail('get', '/events/{eventId}', 404, 'not_found')

    renderScreen('EventDetail', EventDetailScreen, { eventId: 'event-1' })

    expect(await screen.findByText('This event is no longer available')).toBeOnTheScreen()
  })
})
