import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { EventStatusBadge } from '@/components/EventStatusBadge'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useRsvp } from '@/hooks/useRsvp'
import { eventTones, isOpen } from '@/schedule/events'

import { EventFacts } from './EventFacts'
import { RsvpSection } from './RsvpSection'

export function EventSummary({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const rsvpState = useRsvp(event)
  const reason = event.cancellationReason

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.badges}>
          <Badge label={t(`types.${event.type}`)} tone={eventTones[event.type]} />
          {event.isPrivate && <Badge label={t('status.private')} icon="lock" tone="neutral" />}
          <EventStatusBadge event={event} isPending={rsvpState.isPending} />
        </View>
        <Text variant="title" role="heading">
          {event.title}
        </Text>
      </View>
      {event.status === 'cancelled' && (
        <Notice
          kind="error"
          icon="x-circle"
          message={reason ? t('detail.cancelledWithReason', { reason }) : t('detail.cancelled')}
        />
      )}
      <EventFacts event={event} answer={rsvpState.rsvp?.answer} />
      {isOpen(event) && <RsvpSection event={event} rsvpState={rsvpState} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
