import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCreateEvent, useEvent } from '@/api/events'
import { useSeries } from '@/api/series'
import type { Schemas } from '@/api/types'
import { NewEventForm } from '@/components/eventForm/NewEventForm'
import { QueryBoundary } from '@/components/QueryBoundary'
import type { RootScreenProps } from '@/navigation/types'
import { buildEventInput, createBlankEventValues, type EventFormValues } from '@/schedule/eventValues'
import { showSnackbar } from '@/stores/snackbarStore'

import { EditEventForm } from './EditEventForm'

export function EventFormScreen({ route }: RootScreenProps<'EventForm'>) {
  const { groupId, eventId, date } = route.params

  return eventId ? <EditEvent eventId={eventId} /> : <CreateEvent groupId={groupId} date={date} />
}

function CreateEvent({ groupId, date }: { groupId: string; date?: string }) {
  const { t } = useTranslation('events')
  const navigation = useNavigation()
  const createEvent = useCreateEvent(groupId)
  // One id for all attempts, so that a retry after a lost response creates no second event.
  const [id] = useState(randomUUID)

  async function saveEvent(values: EventFormValues) {
    const { items } = await createEvent.mutateAsync({ ...buildEventInput(values), id })
    navigation.goBack()
    showSnackbar({ message: t('form.added', { count: items.length }) })
  }

  return <NewEventForm groupId={groupId} initialValues={createBlankEventValues(date)} onSubmit={saveEvent} />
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
