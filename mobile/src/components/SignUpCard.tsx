import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { spacing } from '@/constants/layout'
import { useIsVisiblyPending } from '@/hooks/useIsVisiblyPending'
import { useSpotCounts } from '@/hooks/useSpotCounts'
import { formatList } from '@/i18n/format'
import { hasEnded, isOpen } from '@/schedule/events'
import { formatOpenSpots, listClaimedSlots, type SpotCounts } from '@/schedule/signUps'
import { usePendingClaims } from '@/stores/offlineQueueStore'
import { useUserId } from '@/stores/sessionStore'

import { AvatarStack } from './AvatarStack'
import { Badge } from './Badge'
import { Card } from './Card'
import { ProgressBar } from './ProgressBar'
import { CardLine, ScheduleCardHeader } from './ScheduleCardHeader'

interface SignUpCardProps {
  signUp: Schemas['SignUp']
  groupName?: string
}

export const SignUpCard = memo(function SignUpCard({ signUp, groupName }: SignUpCardProps) {
  const { t } = useTranslation('signUps')
  const navigation = useNavigation()
  const claimedLabels = listClaimedSlots(signUp, useUserId()).map((slot) => slot.label)
  const spotCounts = useSpotCounts(signUp)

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
        <CardLine text={formatOpenSpots(spotCounts)} />
        {claimedLabels.length > 0 ? (
          <CardLine icon="check" color="primary" text={t('mine', { labels: formatList(claimedLabels) })} />
        ) : (
          <CardLine icon="link" text={signUp.eventTitle} />
        )}
        {isOpen(signUp) && <ClaimSummary slots={signUp.slots} spotCounts={spotCounts} />}
      </ScheduleCardHeader>
    </Card>
  )
})

/** Repeats the card's count of open spots as a picture, once a spot is claimed. */
function ClaimSummary({ slots, spotCounts }: { slots: Schemas['Slot'][]; spotCounts: SpotCounts }) {
  const { t } = useTranslation('signUps')
  const claimers = slots.flatMap((slot) => slot.claims.map((claim) => claim.user))
  const { openCount, totalCount } = spotCounts

  if (claimers.length === 0) return null
  return (
    <View aria-hidden style={styles.summary}>
      <AvatarStack people={claimers} />
      <View style={styles.progress}>
        <ProgressBar label={t('detail.progress')} progress={1 - openCount / totalCount} />
      </View>
    </View>
  )
}

function SignUpStatusBadge({ signUp }: { signUp: Schemas['SignUp'] }) {
  const { t } = useTranslation(['events', 'common'])
  const isPending = useIsVisiblyPending(usePendingClaims(signUp.id).length > 0)

  if (isPending) return <Badge label={t('common:pending')} tone="neutral" />
  if (signUp.status === 'cancelled') return <Badge label={t('status.cancelled')} tone="error" />
  return hasEnded(signUp) ? <Badge label={t('status.ended')} tone="neutral" /> : null
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  progress: { flex: 1 },
})
