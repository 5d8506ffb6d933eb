import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Profiler } from 'react'

import { enqueueWrite } from '@/stores/offlineQueueStore'
import { fakeApi } from '@/testing/fakeApi'
import { renderElement } from '@/testing/renderScreen'
import { createEventFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { EventCard } from './EventCard'

describe('EventCard', () => {
  beforeEach(() => setCurrentTime())

  it('shows an offline RSVP as selected and pending', () => {
    onlineManager.setOnline(false)
    renderElement(<EventCard event={createEventFixture()} />)

    fireEvent.press(screen.getByRole('radio', { name: 'Going' }))

    expect(screen.getByRole('radio', { name: 'Going' })).toBeChecked()
    expect(screen.getByText('Pending')).toBeOnTheScreen()
  })

  it('reverts a refused RSVP and shows the reason', async () => {
    fakeApi.fail('put', '/events/{eventId}/rsvp', 409, 'full')
    renderElement(<EventCard event={createEventFixture({ myRsvp: { answer: 'maybe' } })} />)

    fireEvent.press(screen.getByRole('radio', { name: 'Going' }))

    expect(await screen.findByText('Full')).toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'Maybe' })).toBeChecked()
  })

  it('shows a refusal in the bar when the card has no RSVP buttons', async () => {
    fakeApi.fail('put', '/events/{eventId}/rsvp', 409, 'full')
    const { id: eventId, groupId, title: eventTitle } = createEventFixture()
    renderElement(<EventCard event={createEventFixture()} hasRsvpButtons={false} />)

    act(() => enqueueWrite({ kind: 'rsvp', groupId, eventId, eventTitle, answer: 'going' }))

    expect(await screen.findByText('Full')).toBeOnTheScreen()
  })

  it('does not render another card for an RSVP', () => {
    onlineManager.setOnline(false)
    const onRender = jest.fn()
    renderElement(
      <>
        <EventCard event={createEventFixture()} />
        <Profiler id="other" onRender={onRender}>
          <EventCard event={createEventFixture({ id: 'event-2' })} hasRsvpButtons={false} />
        </Profiler>
      </>
    )
    onRender.mockClear()

    fireEvent.press(screen.getByRole('radio', { name: 'Going' }))

    expect(onRender).not.toHaveBeenCalled()
  })

  it.each([
    { expected: 'New time', overrides: { previousStart: '2027-03-06T15:30:00Z' } },
    { expected: 'New place', overrides: { previousLocation: 'Field 2' } },
    { expected: '8 going · 2 not going', overrides: { rsvpCounts: { going: 8, maybe: 0, no: 2 } } },
    { expected: '5 of 4 spots taken', overrides: { spots: 4, spotsLeft: -1 } },
  ])('shows "$expected"', ({ expected, overrides }) => {
    renderElement(<EventCard event={createEventFixture(overrides)} />)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })

  it.each([
    { name: 'is cancelled', overrides: { status: 'cancelled' as const } },
    { name: 'has ended', overrides: { start: '2027-03-04T14:00:00Z', end: '2027-03-04T15:00:00Z' } },
    { name: 'does not invite the user', overrides: { isInvited: false } },
  ])('has no RSVP buttons when the event $name', ({ overrides }) => {
    renderElement(<EventCard event={createEventFixture(overrides)} />)

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen()
  })
})
