import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'

import { Button } from './Button'
import { Notice } from './Notice'

/** The error of one part of a screen, and a "Try again" button. Its parent sets the gap between them. */
export function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation()

  return (
    <>
      <Notice kind="error" message={getErrorMessage(error)} />
      <Button label={t('tryAgain')} icon="refresh-cw" variant="tonal" onPress={() => onRetry()} />
    </>
  )
}
