import { z } from 'zod'

import { useActiveGroupStore } from './activeGroupStore'
import { createPersistedStore } from './createPersistedStore'
import { useDraftStore } from './draftStore'
import { useOfflineQueueStore } from './offlineQueueStore'

const sessionStateSchema = z.object({
  session: z.object({ token: z.string(), userId: z.string() }).nullable(),
  /** Tokens of signed-out sessions that the server has not yet confirmed as revoked. */
  tokensToRevoke: z.array(z.string()),
})

export const useSessionStore = createPersistedStore('session', sessionStateSchema, {
  session: null,
  tokensToRevoke: [],
})

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token
}

/** Returns the signed-in user's id, or undefined on the signed-out screens. */
export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId)
}

export function startSession(token: string, userId: string): void {
  // The process can be killed between the storage writes of endSession, so the reset is repeated here.
  resetAccountStores()
  useSessionStore.setState({ session: { token, userId } })
}

/** Forgets a session that the server has already ended. */
export function endSession(): void {
  useSessionStore.setState({ session: null })
  resetAccountStores()
}

/** Ends the session at once, also offline. `useTokenRevocation` revokes its token when the server is reachable. */
export function signOut(): void {
  const token = getSessionToken()
  if (token) useSessionStore.setState((state) => ({ tokensToRevoke: [...state.tokensToRevoke, token] }))
  endSession()
}

export function removeTokenToRevoke(revokedToken: string): void {
  useSessionStore.setState((state) => ({
    tokensToRevoke: state.tokensToRevoke.filter((token) => token !== revokedToken),
  }))
}

function resetAccountStores(): void {
  useActiveGroupStore.setState(useActiveGroupStore.getInitialState())
  useDraftStore.setState(useDraftStore.getInitialState(), true)
  useOfflineQueueStore.setState(useOfflineQueueStore.getInitialState())
}
