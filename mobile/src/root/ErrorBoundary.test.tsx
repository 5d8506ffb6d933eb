import { screen, userEvent } from '@testing-library/react-native'

import { Text } from '@/components/Text'
import { renderElement } from '@/testing/renderScreen'

import { ErrorBoundary } from './ErrorBoundary'

let shouldThrow: boolean

function HouseholdRow() {
  if (shouldThrow) throw new TypeError('cannot render child Mateo of lucia@example.com')
  return <Text>Recovered</Text>
}

function renderCrash() {
  shouldThrow = true
  return renderElement(
    <ErrorBoundary>
      <HouseholdRow />
    </ErrorBoundary>
  )
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}))

it('renders its children again on "Try again"', async () => {
  renderCrash()
  shouldThrow = false

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(screen.getByText('Recovered')).toBeOnTheScreen()
})

it('drafts a report to support that names the error and the component, and no user data', async () => {
  const { device } = renderCrash()

  await userEvent.press(await screen.findByRole('button', { name: 'Send diagnostic report' }))

  const draft = device.composeMail.mock.lastCall?.[0]
  expect(draft?.recipient).toBe('support@example.com')
  expect(draft?.body).toContain('render: TypeError < HouseholdRow')
  expect(draft?.body).not.toMatch(/Mateo|lucia|test-token/)
})
