import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { useIsVisiblyPending } from '@/hooks/useIsVisiblyPending'
import { formatList } from '@/i18n/format'
import { hasEnded } from '@/schedule/events'
import { formatOpenSpots, listClaimedSlots } from '@/schedule/signUps'
import { useOfflineQueueStore } from '@/stores/offlineQueueStore'
import { useUserId } from '@/stores/sessionStore'

import { Badge } from './Badge'
import { Card } from './Card'
import { CardLine, ScheduleCardHeader } from './ScheduleCardHeader'

interface SignUpCardProps {
  signUp: Schemas['SignUp']
  groupName?: string
}

export const SignUpCard = memo(function SignUpCard({ signUp, groupName }: SignUpCardProps) {
  const { t } = useTranslation('signUps')
  const navigation = useNavigation()
  const claimedLabels = listClaimedSlots(signUp, useUserId()).map((slot) => slot.label)

  return (
    <Card>
      <ScheduleCardHeader
        date={signUp.eventDate}
        tone="warning"
        title={signUp.title}
        groupName={groupName}
        badge={<SignUpStatusBadge signUp={signUp} />}
        isCancelled={signUp.status === 'cancelled'}
        onPress={() => navigation.navigate('SignUpDetail', { signUpId: signUp.id })}
      >
        <CardLine text={formatOpenSpots(signUp.slots)} />
        {claimedLabels.length > 0 ? (
          <CardLine icon="check" color="primary" text={t('mine', { labels: formatList(claimedLabels) })} />
        ) : (
          <CardLine icon="link" text={signUp.eventTitle} />
        )}
      </ScheduleCardHeader>
    </Card>
  )
})

function SignUpStatusBadge({ signUp }: { signUp: Schemas['SignUp'] }) {
  const { t } = useTranslation(['events', 'common'])
  const hasQueuedClaim = useOfflineQueueStore(({ writes }) =>
    writes.some((write) => write.kind === 'claim' && write.signUpId === signUp.id)
  )
  const isPending = useIsVisiblyPending(hasQueuedClaim)

  if (isPending) return <Badge label={t('common:pending')} tone="neutral" />
  if (signUp.status === 'cancelled') return <Badge label={t('status.cancelled')} tone="error" />
  return hasEnded(signUp) ? <Badge label={t('status.ended')} tone="neutral" /> : null
}
