import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { Notice } from '@/components/Notice'
import { useRsvp } from '@/hooks/useRsvp'
import { isOpen } from '@/schedule/events'

import { EventBanner } from './EventBanner'
import { EventFacts } from './EventFacts'
import { RsvpSection } from './RsvpSection'

export function EventSummary({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const rsvpState = useRsvp(event)
  const reason = event.cancellationReason

  return (
    <Card>
      <EventBanner event={event} isPending={rsvpState.isPending} />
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
