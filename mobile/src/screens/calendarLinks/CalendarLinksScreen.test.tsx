import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'

import { CalendarLinksScreen } from './CalendarLinksScreen'

const calendarLink = { kind: 'calendar', url: 'https://cubby.example.com/calendar/token' } as const

describe('CalendarLinksScreen', () => {
  it('creates the calendar link and opens it with the webcal scheme in one tap', async () => {
    fakeApi.respond('get', '/me/share-links', { items: [] })
    fakeApi.respond('put', '/me/share-links/{kind}', calendarLink)
    const { device } = renderScreen('CalendarLinks', CalendarLinksScreen, undefined)

    fireEvent.press(await screen.findByRole('button', { name: 'Add to my calendar' }))

    await waitFor(() => expect(device.openUrl).toHaveBeenCalledWith('webcal://cubby.example.com/calendar/token'))
  })

  it('revokes the link whose card is turned off', async () => {
    fakeApi.respond('get', '/me/share-links', { items: [calendarLink] })
    fakeApi.respond('delete', '/me/share-links/{kind}', undefined)
    renderScreen('CalendarLinks', CalendarLinksScreen, undefined)

    fireEvent.press(await screen.findByRole('button', { name: 'Turn off' }))
    await screen.findByText('Link turned off')

    expect(fakeApi.listRequests('delete', '/me/share-links/{kind}')).toMatchObject([
      { path: '/me/share-links/calendar' },
    ])
  })
})
