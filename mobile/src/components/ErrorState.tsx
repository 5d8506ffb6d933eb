import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface ErrorStateProps {
  /** What happened, in the user's words. */
  message: string
  onRetry: () => void
}

export function ErrorState({ message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()

  return (
    <EmptyState illustration="error" title={t('loadFailed')} message={message}>
      <Button label={t('tryAgain')} icon="refresh-cw" onPress={onRetry} />
    </EmptyState>
  )
}
