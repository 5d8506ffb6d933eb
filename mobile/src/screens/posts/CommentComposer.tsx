import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useComments, useCreateComment } from '@/api/comments'
import { getErrorMessage } from '@/api/errors'
import { ComposerBar } from '@/components/ComposerBar'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { compactMaxFontScale } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useIsOnline } from '@/hooks/useIsOnline'
import { completeDraft, setDraftText, useDraft } from '@/stores/draftStore'

interface CommentComposerProps {
  postId: string
  autoFocus?: boolean
  onSent: () => void
}

/** Keeps the text until the server has saved the comment. */
export function CommentComposer({ postId, autoFocus, onSent }: CommentComposerProps) {
  const { t } = useTranslation('posts')
  const isOnline = useIsOnline()
  const hasLargeText = useHasLargeText()
  const draft = useDraft(postId)
  const comments = useComments(postId).data
  const { mutate: createComment, reset: resetError, error, isPending } = useCreateComment(postId)

  // The list can show the comment although its response was lost, or arrived after the screen had closed.
  useEffect(() => {
    if (!draft || !comments?.some(({ id, text }) => id === draft.id && text === draft.text.trim())) return
    completeDraft(postId, draft)
    if (error) resetError()
  }, [comments, draft, error, postId, resetError])

  function sendComment(text: string) {
    if (!draft) return
    createComment(
      { id: draft.id, text },
      {
        onSuccess() {
          completeDraft(postId, draft)
          onSent()
        },
      }
    )
  }

  return (
    <ComposerBar
      label={t(hasLargeText ? 'comments.add' : 'comments.placeholder')}
      autoFocus={autoFocus}
      value={draft?.text ?? ''}
      onChangeText={(text) => setDraftText(postId, text)}
      onSend={sendComment}
      isSending={isPending}
    >
      {error && (
        <Notice
          kind="error"
          message={getErrorMessage(error)}
          maxFontScale={compactMaxFontScale}
          onDismiss={resetError}
        />
      )}
      {!isOnline && !error && (
        <Text variant="caption" isCentered maxFontSizeMultiplier={compactMaxFontScale}>
          {t('comments.needsConnection')}
        </Text>
      )}
    </ComposerBar>
  )
}
