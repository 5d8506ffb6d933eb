import { screen, userEvent } from '@testing-library/react-native'

import { renderElement } from '@/testing/renderScreen'

import { LinkifiedText } from './LinkifiedText'

it('opens an address without a scheme over https', async () => {
  const { device } = renderElement(<LinkifiedText text="Photos are at example.com/team." />)

  await userEvent.press(screen.getByRole('link', { name: 'example.com/team' }))

  expect(device.openUrl).toHaveBeenCalledWith('https://example.com/team')
})

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'ftp://example.com'])('leaves %s as plain text', (text) => {
  renderElement(<LinkifiedText text={text} />)

  expect(screen.getByText(text)).toBeOnTheScreen()
  expect(screen.queryByRole('link')).toBeNull()
})
