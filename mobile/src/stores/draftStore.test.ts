import { restartStores } from '@/testing/restartStores'

import { completeDraft, setDraftText, useDraftStore, type Draft } from './draftStore'
import { signOut, startSession } from './sessionStore'

const POST_ID = 'post-1'

const getDraft = () => useDraftStore.getState()[POST_ID] as Draft

it('keeps a draft across a restart', async () => {
  setDraftText(POST_ID, 'Can anyone')

  await restartStores()

  expect(getDraft().text).toBe('Can anyone')
})

it("gives the next account none of the previous one's drafts", async () => {
  startSession('token-a', 'user-a')
  setDraftText(POST_ID, 'Can anyone')

  signOut()
  startSession('token-b', 'user-b')
  await restartStores()

  expect(useDraftStore.getState()).toEqual({})
})

it('moves the text that was typed during a send to a new draft', () => {
  setDraftText(POST_ID, 'See you.')
  const sentDraft = getDraft()
  setDraftText(POST_ID, 'See you.Bring water')

  completeDraft(POST_ID, sentDraft)

  expect(getDraft().text).toBe('Bring water')
  expect(getDraft().id).not.toBe(sentDraft.id)
})
