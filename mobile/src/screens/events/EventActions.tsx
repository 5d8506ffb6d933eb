import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeleteEvent, useRestoreEvent } from '@/api/events'
import type { Schemas } from '@/api/types'
import { DeleteDatesRow } from '@/components/DeleteDatesRow'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useScopedAction } from '@/hooks/useScopedAction'
import { hasEnded, isOpen } from '@/schedule/events'
import { showSnackbar } from '@/stores/snackbarStore'

import { CancelEventSheet } from './CancelEventSheet'
import { formatShareText } from './eventText'

export function EventActions({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const device = useDeviceServices()
  const navigation = useNavigation()
  const restoreEvent = useRestoreEvent(event.id)
  const deleteEvent = useDeleteEvent(event.id)
  const runScopedAction = useScopedAction(event)
  const [isCancelling, setIsCancelling] = useState(false)
  const canChange = event.canEdit && !hasEnded(event)

  async function restoreDates(scope: Schemas['EditScope']) {
    await restoreEvent.mutateAsync(scope)
    showSnackbar({ message: t('restore.done') })
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="share"
          title={t('detail.share')}
          trailing={null}
          onPress={() => void device.shareText(formatShareText(event))}
        />
        {isOpen(event) && (
          <ListRow
            icon="clipboard"
            title={t('detail.addSignUp')}
            onPress={() => navigation.navigate('SignUpForm', { groupId: event.groupId, eventId: event.id })}
          />
        )}
        {canChange && event.status === 'scheduled' && (
          <ListRow
            icon="x-circle"
            tone="warning"
            title={t('cancel.action')}
            trailing={null}
            onPress={() => setIsCancelling(true)}
          />
        )}
        {canChange && event.status === 'cancelled' && (
          <ListRow
            icon="rotate-ccw"
            title={t('restore.action')}
            trailing={null}
            onPress={() => runScopedAction(t('restore.action'), restoreDates)}
          />
        )}
        {canChange && <DeleteDatesRow namespace="events" item={event} onDelete={deleteEvent.mutateAsync} />}
      </ListCard>
      {isCancelling && <CancelEventSheet event={event} onClose={() => setIsCancelling(false)} />}
    </>
  )
}
