import { act, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { fakeApi } from '@/testing/fakeApi'
import { renderElement } from '@/testing/renderScreen'
import { setCurrentTime } from '@/testing/scheduleFixtures'

import { ScheduleScreen } from './ScheduleScreen'

describe('ScheduleScreen', () => {
  beforeEach(() => setCurrentTime())

  it.each([
    { translationX: -120, expectedMonth: 'April 2027' },
    { translationX: 120, expectedMonth: 'February 2027' },
    { translationX: -30, expectedMonth: 'March 2027' },
  ])('shows $expectedMonth after a drag of $translationX pt in March', async ({ translationX, expectedMonth }) => {
    fakeApi.respond('get', '/me/schedule', { items: [] })
    renderElement(<ScheduleScreen />)
    await screen.findByRole('button', { name: 'Add an event' })

    act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX }]))

    expect(await screen.findByRole('button', { name: expectedMonth })).toBeOnTheScreen()
  })
})
