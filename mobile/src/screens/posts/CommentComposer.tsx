import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCreateComment } from '@/api/comments'
import { getErrorMessage } from '@/api/errors'
import { ComposerBar } from '@/components/ComposerBar'
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { useIsOnline } from '@/hooks/useIsOnline'

/** Keeps the text until the server has saved the comment. */
export function CommentComposer({ postId, onSent }: { postId: string; onSent: () => void }) {
  const { t } = useTranslation('posts')
  const isOnline = useIsOnline()
  const [draft, setDraft] = useState('')
  const createComment = useCreateComment(postId)
  // One id for all attempts, so that a retry after a lost response creates no second comment.
  const [id, setId] = useState(randomUUID)
  useDiscardConfirmation(draft.trim() !== '')

  function handleSuccess() {
    // Text that was typed during the request remains.
    setDraft((current) => (current.startsWith(draft) ? current.slice(draft.length) : current))
    setId(randomUUID())
    onSent()
  }

  return (
    <ComposerBar
      label={t('comments.placeholder')}
      value={draft}
      onChangeText={setDraft}
      onSend={(text) => createComment.mutate({ id, text }, { onSuccess: handleSuccess })}
      isSending={createComment.isPending}
    >
      {createComment.isError && (
        <Notice kind="error" message={getErrorMessage(createComment.error)} onDismiss={createComment.reset} />
      )}
      {!isOnline && !createComment.isError && (
        <Text variant="caption" isCentered>
          {t('comments.needsConnection')}
        </Text>
      )}
    </ComposerBar>
  )
}
