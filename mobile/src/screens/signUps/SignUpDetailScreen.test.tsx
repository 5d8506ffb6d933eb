import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { TEST_USER_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'
import { createClaimFixture, createSignUpFixture, createSlotFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { SignUpDetailScreen } from './SignUpDetailScreen'

function renderSignUp(claims: Schemas['Claim'][], overrides: Partial<Schemas['SignUp']> = {}) {
  const signUp = createSignUpFixture({ slots: [createSlotFixture({ claims })], ...overrides })
  fakeApi.respond('get', '/signups/{signUpId}', signUp)
  renderScreen('SignUpDetail', SignUpDetailScreen, { signUpId: signUp.id })
}

describe('SignUpDetailScreen', () => {
  beforeEach(() => setCurrentTime())

  it('restores a released claim with its note on Undo', async () => {
    fakeApi.respond('delete', '/slots/{slotId}/claim', createSignUpFixture())
    fakeApi.respond('put', '/slots/{slotId}/claim', createSignUpFixture())
    renderSignUp([createClaimFixture(TEST_USER_ID, 'Two bags')])

    fireEvent.press(await screen.findByRole('button', { name: 'Release Orange slices' }))
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }))

    await waitFor(() =>
      expect(fakeApi.listRequests('put', '/slots/{slotId}/claim')).toMatchObject([{ body: { note: 'Two bags' } }])
    )
  })

  it('counts a pending claim among the taken spots', async () => {
    fakeApi.respond('put', '/slots/{slotId}/claim', () => new Promise<never>(() => {}))
    renderSignUp([])

    fireEvent.press(await screen.findByRole('button', { name: 'Claim Orange slices' }))

    expect(await screen.findByText('All spots taken')).toBeOnTheScreen()
  })

  it('does not show the user in a full slot while the server decides', async () => {
    fakeApi.respond('put', '/slots/{slotId}/claim', () => new Promise<never>(() => {}))
    renderSignUp([createClaimFixture('user-2')])

    fireEvent.press(await screen.findByRole('button', { name: 'Full, Orange slices' }))

    expect(await screen.findByText('Pending')).toBeOnTheScreen()
    expect(screen.queryByText('You')).not.toBeOnTheScreen()
  })

  it('shows a refusal on the card of the slot, and not in the bar', async () => {
    fakeApi.fail('put', '/slots/{slotId}/claim', 409, 'full')
    renderSignUp([createClaimFixture('user-2')])

    fireEvent.press(await screen.findByRole('button', { name: 'Full, Orange slices' }))

    const reason = await screen.findByText('Your change to “Orange slices” wasn’t saved.')
    expect(screen.getByLabelText('Orange slices')).toContainElement(reason)
  })

  it('shows a claim count above the capacity', async () => {
    renderSignUp([createClaimFixture('user-2'), createClaimFixture('user-3')])

    expect(await screen.findByText('2 of 1')).toBeOnTheScreen()
  })

  it('offers no claim on a cancelled sign-up', async () => {
    renderSignUp([], { status: 'cancelled' })

    await screen.findByText('Orange slices')

    expect(screen.queryByRole('button', { name: 'Claim Orange slices' })).not.toBeOnTheScreen()
  })
})
