import { z } from 'zod'

import { createPersistedStore } from './createPersistedStore'

/** The code of an opened invite link, kept across sign-up and restarts until Join Confirm has been shown. */
export const usePendingInviteStore = createPersistedStore('pendingInvite', z.object({ code: z.string().nullable() }), {
  code: null,
})

export function usePendingInviteCode(): string | null {
  return usePendingInviteStore((state) => state.code)
}

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code })
}
