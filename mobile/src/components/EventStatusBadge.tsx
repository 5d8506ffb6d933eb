import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { formatEventChange, hasEnded } from '@/schedule/events'

import { Badge } from './Badge'

interface EventStatusBadgeProps {
  event: Schemas['Event']
  isPending: boolean
  /** Shown when the event has no other status. */
  answer?: Schemas['RsvpAnswer']
}

/** The most urgent status of an event, if it has one. */
export function EventStatusBadge({ event, isPending, answer }: EventStatusBadgeProps) {
  const { t } = useTranslation(['events', 'common'])
  const change = formatEventChange(event)

  if (isPending) return <Badge label={t('common:pending')} tone="neutral" />
  if (event.status === 'cancelled') return <Badge label={t('status.cancelled')} tone="error" />
  if (hasEnded(event)) return <Badge label={t('status.ended')} tone="neutral" />
  if (change) return <Badge label={change} tone="warning" />
  if (answer === 'going') return <Badge label={t('answers.going')} icon="check" />
  return answer ? <Badge label={t(`replied.${answer}`)} tone="neutral" /> : null
}
