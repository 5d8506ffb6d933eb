import { useActiveGroupStore } from './activeGroupStore'
import { useDraftStore } from './draftStore'
import { useOfflineQueueStore } from './offlineQueueStore'
import { usePendingInviteStore } from './pendingInviteStore'
import { usePreferencesStore } from './preferencesStore'
import { useSeenPushStore } from './seenPushStore'
import { useSessionStore } from './sessionStore'

export const persistedStores = [
  useSessionStore,
  useActiveGroupStore,
  useDraftStore,
  useOfflineQueueStore,
  usePendingInviteStore,
  usePreferencesStore,
  useSeenPushStore,
]

/** Loads every persisted store. A store whose value is unreadable keeps its initial state. */
export async function restoreStores(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()))
}
