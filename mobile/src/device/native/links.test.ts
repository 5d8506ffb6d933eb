import { openURL } from 'expo-linking'
import { Alert, Platform } from 'react-native'

import { composeMail, openMaps, openUrl } from './links'

jest.mock('expo-linking', () => ({ openURL: jest.fn() }))
jest.mock('expo-mail-composer', () => ({ isAvailableAsync: async () => false }))

it("opens a location in the platform's maps app", async () => {
  await openMaps('Park & Ride, Field #2')

  const expectedPrefix = Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'
  expect(openURL).toHaveBeenLastCalledWith(`${expectedPrefix}?q=Park%20%26%20Ride%2C%20Field%20%232`)
})

it('opens a mailto URL when the mail composer is unavailable', async () => {
  await composeMail({ recipient: 'support@example.com', subject: 'A & B', body: 'one\ntwo' })

  expect(openURL).toHaveBeenLastCalledWith('mailto:support@example.com?subject=A%20%26%20B&body=one%0Atwo')
})

it('tells the user when no app can open a URL', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no handler'))
  const alert = jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons?.[0]?.onPress?.())

  await openUrl('tel:+12025550100')

  expect(alert.mock.lastCall?.[0]).toBe('No app on this phone can open this')
})
