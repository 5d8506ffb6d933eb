import { z } from 'zod'

import { createPersistedStore } from './createPersistedStore'

export const useActiveGroupStore = createPersistedStore(
  'activeGroup',
  z.object({ activeGroupId: z.string().nullable() }),
  { activeGroupId: null }
)

export function useActiveGroupId(): string | null {
  return useActiveGroupStore((state) => state.activeGroupId)
}

/** Switches the group that the tabs show, and stays on the current screen. */
export function setActiveGroupId(activeGroupId: string | null): void {
  useActiveGroupStore.setState({ activeGroupId })
}
