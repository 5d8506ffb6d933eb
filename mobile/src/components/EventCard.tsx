import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Schemas } from '@/api/types'
import { spacing } from '@/constants/layout'
import { useRsvp } from '@/hooks/useRsvp'
import {
  eventTones,
  formatEventTime,
  formatRsvpCounts,
  formatSpotsLeft,
  getEventDates,
  isOpen,
} from '@/schedule/events'

import { Card } from './Card'
import { EventStatusBadge } from './EventStatusBadge'
import { Notice } from './Notice'
import { RsvpButtons } from './RsvpButtons'
import { CardLine, ScheduleCardHeader } from './ScheduleCardHeader'
import { Text } from './Text'

interface EventCardProps {
  event: Schemas['Event']
  /** Without the buttons, a badge shows the user's answer. Defaults to true. */
  hasRsvpButtons?: boolean
  /** The day that the tile shows, for an event of several days. Defaults to the first. */
  date?: string
  groupName?: string
  overlaps?: Schemas['EventOverlap'][]
}

export const EventCard = memo(function EventCard({
  event,
  hasRsvpButtons = true,
  date,
  groupName,
  overlaps = [],
}: EventCardProps) {
  const { t } = useTranslation('events')
  const navigation = useNavigation()
  const rsvpState = useRsvp(event)
  const isEventOpen = isOpen(event)
  const rsvpCounts = formatRsvpCounts(event)
  const answer = hasRsvpButtons ? undefined : rsvpState.rsvp?.answer

  return (
    <Card>
      <ScheduleCardHeader
        date={date ?? getEventDates(event).firstDate}
        tone={eventTones[event.type]}
        title={event.title}
        groupName={groupName}
        badge={<EventStatusBadge event={event} isPending={rsvpState.isPending} answer={answer} />}
        isCancelled={event.status === 'cancelled'}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      >
        <CardLine text={formatEventTime(event)} />
        <CardLine icon="map-pin" text={event.location} />
        {event.isPrivate && <CardLine icon="lock" text={t('status.private')} />}
        {isEventOpen && <CardLine icon="users" text={formatSpotsLeft(event)} />}
        {event.status === 'cancelled' && <CardLine icon="info" color="error" text={event.cancellationReason} />}
      </ScheduleCardHeader>
      {isEventOpen &&
        overlaps.map(({ eventId, title, groupName }) => (
          <Notice key={eventId} kind="warning" message={t('overlaps', { title, groupName })} />
        ))}
      {hasRsvpButtons && isEventOpen && event.isInvited && <RsvpButtons event={event} {...rsvpState} />}
      {hasRsvpButtons && isEventOpen && !!rsvpCounts && (
        <Text variant="caption" isCentered style={styles.counts}>
          {rsvpCounts}
        </Text>
      )}
    </Card>
  )
})

const styles = StyleSheet.create({ counts: { marginVertical: -spacing.xs } })
