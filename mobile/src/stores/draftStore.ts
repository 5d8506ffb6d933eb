import { randomUUID } from 'expo-crypto'
import { z } from 'zod'

import { createPersistedStore } from './createPersistedStore'

/** `id` stays the same while `text` is edited, so that sending a draft again creates no second comment. */
const draftSchema = z.object({ id: z.string(), text: z.string() })

export type Draft = z.infer<typeof draftSchema>

/** The unsent text of each composer, by the id of its thread or post. */
export const useDraftStore = createPersistedStore('drafts', z.record(z.string(), draftSchema.optional()), {})

export function useDraft(parentId: string): Draft | undefined {
  return useDraftStore((drafts) => drafts[parentId])
}

/** An empty `text` deletes the draft. */
export function setDraftText(parentId: string, text: string): void {
  useDraftStore.setState((drafts) => ({
    [parentId]: text === '' ? undefined : { id: drafts[parentId]?.id ?? randomUUID(), text },
  }))
}

/** Adds `text` to the draft, on a line of its own. */
export function appendDraftText(parentId: string, text: string): void {
  const draft = useDraftStore.getState()[parentId]
  setDraftText(parentId, draft ? `${draft.text}\n${text}` : text)
}

/** Deletes `sentDraft`. Text that was typed since it was sent becomes a new draft. */
export function completeDraft(parentId: string, sentDraft: Draft): void {
  const draft = useDraftStore.getState()[parentId]
  if (draft?.id !== sentDraft.id) return
  const text = draft.text.startsWith(sentDraft.text) ? draft.text.slice(sentDraft.text.length) : draft.text
  useDraftStore.setState({ [parentId]: text === '' ? undefined : { id: randomUUID(), text } })
}
