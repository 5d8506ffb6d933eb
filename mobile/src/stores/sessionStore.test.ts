import AsyncStorage from '@react-native-async-storage/async-storage'

import { restartStores } from '@/testing/restartStores'

import { setActiveGroupId, useActiveGroupStore } from './activeGroupStore'
import { enqueueWrite, useOfflineQueueStore } from './offlineQueueStore'
import { setPendingInviteCode, usePendingInviteStore } from './pendingInviteStore'
import { restoreStores } from './restoreStores'
import { getSessionToken, signOut, startSession, useSessionStore } from './sessionStore'

it('keeps the session across a restart', async () => {
  startSession('token-a', 'user-a')

  await restartStores()

  expect(getSessionToken()).toBe('token-a')
})

it("gives the next account none of the previous one's queued writes or active group", async () => {
  startSession('token-a', 'user-a')
  setActiveGroupId('group-a')
  enqueueWrite({ kind: 'rsvp', groupId: 'group-a', eventId: 'event-1', eventTitle: 'Practice', answer: 'going' })

  signOut()
  startSession('token-b', 'user-b')
  await restartStores()

  expect(useOfflineQueueStore.getState().writes).toEqual([])
  expect(useActiveGroupStore.getState().activeGroupId).toBeNull()
})

it('keeps the token of a signed-out session for revocation', async () => {
  startSession('token-a', 'user-a')

  signOut()
  await restartStores()

  expect(useSessionStore.getState()).toEqual({ session: null, tokensToRevoke: ['token-a'] })
})

it('keeps an invite code across a restart and sign-up', async () => {
  setPendingInviteCode('ABCDEFGH23')

  await restartStores()
  startSession('token-a', 'user-a')

  expect(usePendingInviteStore.getState().code).toBe('ABCDEFGH23')
})

it.each(['{"state":', '{"state":{"session":7},"version":0}'])(
  'starts signed out when the stored value is %s',
  async (value) => {
    await AsyncStorage.setItem('cubby.session', value)

    await restoreStores()

    expect(useSessionStore.getState()).toEqual({ session: null, tokensToRevoke: [] })
  }
)
