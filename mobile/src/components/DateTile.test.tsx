import { act, screen } from '@testing-library/react-native'

import { i18n } from '@/i18n'
import { renderElement } from '@/testing/renderScreen'
import { setCurrentTime } from '@/testing/scheduleFixtures'

import { DateTile } from './DateTile'

describe('DateTile', () => {
  beforeEach(() => setCurrentTime())
  afterEach(() => act(() => i18n.changeLanguage('en')))

  it.each([
    { date: '2027-03-09', expected: 'martes' },
    { date: '2027-03-16', expected: 'marzo' },
  ])('labels $date "$expected" in Spanish', async ({ date, expected }) => {
    await i18n.changeLanguage('es')

    renderElement(<DateTile date={date} />)

    expect(screen.getByText(expected)).toBeOnTheScreen()
  })
})
