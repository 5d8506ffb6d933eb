import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCancelEvent } from '@/api/events'
import type { Schemas } from '@/api/types'
import { EditScopeControl } from '@/components/EditScopeControl'
import { TextPromptSheet } from '@/components/form/TextPromptSheet'
import { showSnackbar } from '@/stores/snackbarStore'

export function CancelEventSheet({ event, onClose }: { event: Schemas['Event']; onClose: () => void }) {
  const { t } = useTranslation('events')
  const cancelEvent = useCancelEvent(event.id)
  const [scope, setScope] = useState<Schemas['EditScope']>('thisDate')

  async function cancelDates(reason: string) {
    await cancelEvent.mutateAsync({ reason, scope })
    showSnackbar({ message: t('cancel.done') })
  }

  return (
    <TextPromptSheet
      title={t('cancel.action')}
      label={t('cancel.reason')}
      placeholder={t('cancel.reasonPlaceholder')}
      hint={t('cancel.hint')}
      maxLength={200}
      submitLabel={t(`cancel.${scope}`)}
      submitVariant="destructive"
      onSubmit={cancelDates}
      onClose={onClose}
    >
      {event.seriesId && <EditScopeControl value={scope} onChange={setScope} />}
    </TextPromptSheet>
  )
}
