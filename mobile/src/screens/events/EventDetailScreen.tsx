import { useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useEvent } from '@/api/events'
import { invalidateSchedule } from '@/api/scheduleCache'
import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { LinkifiedText } from '@/components/LinkifiedText'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { useEditButton } from '@/hooks/useEditButton'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import type { RootScreenProps } from '@/navigation/types'
import { isOpen } from '@/schedule/events'

import { AttendanceSection } from './AttendanceSection'
import { EventActions } from './EventActions'
import { EventSignUps } from './EventSignUps'
import { EventSkeleton } from './EventSkeleton'
import { EventSummary } from './EventSummary'

export function EventDetailScreen({ route }: RootScreenProps<'EventDetail'>) {
  const { t } = useTranslation('events')
  const eventQuery = useEvent(route.params.eventId)

  return (
    <QueryBoundary query={eventQuery} skeleton={<EventSkeleton />} notFoundTitle={t('detail.unavailable')}>
      {(event) => <EventDetail event={event} />}
    </QueryBoundary>
  )
}

function EventDetail({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const { id: eventId, groupId } = event
  const refreshControl = useRefreshControl(() => invalidateSchedule(queryClient, groupId))
  const openForm = useCallback(
    () => navigation.navigate('EventForm', { groupId, eventId }),
    [eventId, groupId, navigation]
  )
  useEditButton(event.canEdit && isOpen(event), openForm)

  return (
    <ScrollScreen refreshControl={refreshControl}>
      <EventSummary event={event} />
      {event.notes !== '' && (
        <>
          <SectionLabel>{t('form.notes')}</SectionLabel>
          <Card>
            <LinkifiedText text={event.notes} selectable />
          </Card>
        </>
      )}
      {event.rsvpCounts && !event.isPrivate && <AttendanceSection event={event} />}
      <EventSignUps eventId={eventId} />
      <EventActions event={event} />
    </ScrollScreen>
  )
}
