import { onlineManager } from '@tanstack/react-query'
import { act, waitFor } from '@testing-library/react-native'

import { signOut, startSession, useSessionStore } from '@/stores/sessionStore'
import { fakeApi } from '@/testing/fakeApi'
import { renderElement } from '@/testing/renderScreen'

import { useSignOutCleanup, useTokenRevocation } from './signOutEffects'

function SignOutEffects() {
  useSignOutCleanup()
  useTokenRevocation()
  return null
}

it('unregisters from push at sign-out, also offline', () => {
  onlineManager.setOnline(false)
  const { device } = renderElement(<SignOutEffects />)

  act(() => signOut())

  expect(device.push.unregister).toHaveBeenCalledTimes(1)
})

it("revokes an offline sign-out's token after reconnecting, and keeps the next session", async () => {
  fakeApi.fail('post', '/auth/logout', 401, 'unauthorized')
  onlineManager.setOnline(false)
  renderElement(<SignOutEffects />)
  act(() => signOut())
  act(() => startSession('token-b', 'user-b'))

  act(() => onlineManager.setOnline(true))

  await waitFor(() => expect(useSessionStore.getState().tokensToRevoke).toEqual([]))
  expect(fakeApi.listRequests('post', '/auth/logout').map(({ token }) => token)).toEqual(['test-token'])
  expect(useSessionStore.getState().session?.token).toBe('token-b')
})
