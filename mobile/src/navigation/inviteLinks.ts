import { addEventListener, getInitialURL } from 'expo-linking'
import { useEffect } from 'react'

import { setPendingInviteCode, usePendingInviteCode } from '@/stores/pendingInviteStore'

import { navigationRef } from './navigationRef'

/** Returns the code of a link such as https://example.com/join/CODE or cubby://join/CODE. */
export function parseInviteCode(url: string): string | undefined {
  return /\/join\/([a-z0-9]{1,40})\/?(?:[?#]|$)/i.exec(url)?.[1]
}

/** Stores the code of the invite link that launched the app, and of each one opened while it runs. */
export function useInviteLinkListener(): void {
  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url && parseInviteCode(url)
      if (code) setPendingInviteCode(code)
    }

    void getInitialURL().then(handleUrl)
    const subscription = addEventListener('url', (event) => handleUrl(event.url))
    return () => subscription.remove()
  }, [])
}

/** Opens Join Confirm for the stored invite code. Requires a session. */
export function useOpenPendingInvite(): void {
  const code = usePendingInviteCode()

  useEffect(() => {
    if (!code) return
    navigationRef.navigate('JoinConfirm', { code })
    setPendingInviteCode(null)
  }, [code])
}
