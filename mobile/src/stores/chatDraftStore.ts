import { create } from 'zustand'

import { useUserId } from './sessionStore'

/** Unsent text by user and thread. It lasts until the app exits. */
const useChatDraftStore = create<Record<string, string>>(() => ({}))

/** Returns the composer's text in `threadId` and its setter. The text outlives the screen. */
export function useChatDraft(threadId: string): [string, (text: string) => void] {
  const key = `${useUserId()}/${threadId}`
  const draft = useChatDraftStore((drafts) => drafts[key] ?? '')

  return [draft, (text) => useChatDraftStore.setState({ [key]: text })]
}
