import { StackActions, useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useCreateEvent, useEvent } from '@/api/events'
import { useSeries } from '@/api/series'
import type { Schemas } from '@/api/types'
import { NewEventForm } from '@/components/eventForm/NewEventForm'
import { Notice } from '@/components/Notice'
import { QueryBoundary } from '@/components/QueryBoundary'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import type { RootParamList, RootScreenProps } from '@/navigation/types'
import { buildEventInput, createBlankEventValues, type EventFormValues } from '@/schedule/eventValues'
import { showSnackbar } from '@/stores/snackbarStore'

import { EditEventForm } from './EditEventForm'

export function EventFormScreen({ route }: RootScreenProps<'EventForm'>) {
  const { eventId } = route.params

  return eventId ? <EditEvent eventId={eventId} /> : <CreateEvent {...route.params} />
}

function CreateEvent({ groupId, date, isAfterEmptyScan }: RootParamList['EventForm']) {
  const { t } = useTranslation(['events', 'scan'])
  const navigation = useNavigation()
  const createEvent = useCreateEvent(groupId)
  const id = useNewResourceId()

  async function saveEvent(values: EventFormValues) {
    const { items } = await createEvent.mutateAsync({ ...buildEventInput(values), id })
    // Scan stays below this form for another attempt, which a save makes unnecessary.
    navigation.dispatch(StackActions.pop(isAfterEmptyScan ? 2 : 1))
    showSnackbar({ message: t('form.added', { count: items.length }) })
  }

  return (
    <NewEventForm
      groupId={groupId}
      initialValues={createBlankEventValues(date)}
      header={isAfterEmptyScan && <Notice kind="warning" message={t('scan:failure.unreadable')} />}
      onSubmit={saveEvent}
    />
  )
}

function EditEvent({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events')

  return (
    <QueryBoundary query={useEvent(eventId)} notFoundTitle={t('detail.unavailable')}>
      {(event) =>
        event.seriesId ? <EditOccurrence event={event} seriesId={event.seriesId} /> : <EditEventForm event={event} />
      }
    </QueryBoundary>
  )
}

function EditOccurrence({ event, seriesId }: { event: Schemas['Event']; seriesId: string }) {
  return (
    <QueryBoundary query={useSeries(seriesId)}>
      {(series) => <EditEventForm event={event} series={series} />}
    </QueryBoundary>
  )
}
