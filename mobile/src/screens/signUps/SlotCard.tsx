import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { createStyles } from '@/hooks/useTheme'
import { InlineRefusal } from '@/offline/InlineRefusal'
import { isOpen } from '@/schedule/events'

import { ClaimRow } from './ClaimRow'
import { MyClaim } from './MyClaim'
import { useSlotClaim } from './useSlotClaim'

interface SlotCardProps {
  signUp: Schemas['SignUp']
  slot: Schemas['Slot']
}

export function SlotCard({ signUp, slot }: SlotCardProps) {
  const { t } = useTranslation(['signUps', 'common'])
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  const claim = useSlotClaim(signUp, slot)
  const openCount = slot.capacity - claim.claimCount
  const canClaim = isOpen(signUp) && !claim.isClaimed
  const claimLabel = t('slot.claimLabel', { label: slot.label })

  return (
    <Card role="group" aria-label={slot.label} style={[styles.card, claim.isClaimed && styles.claimedCard]}>
      <View style={styles.header}>
        <Text variant="cardTitle" role="heading" style={hasLargeText ? styles.stackedLabel : styles.label}>
          {slot.label}
        </Text>
        {claim.isPending && <Badge label={t('common:pending')} icon="clock" tone="neutral" />}
        {!claim.isPending && (openCount !== 0 || !canClaim) && (
          <Text variant="secondary">{t('slot.count', { taken: claim.claimCount, capacity: slot.capacity })}</Text>
        )}
        {canClaim && openCount <= 0 && (
          <Touchable
            aria-label={t('slot.fullLabel', { label: slot.label })}
            onPress={() => claim.claimSlot()}
            style={styles.fullTarget}
          >
            <Badge label={t('slot.full')} tone="neutral" />
          </Touchable>
        )}
      </View>
      <InlineRefusal targetId={slot.id} style={styles.refusal} />
      {claim.isClaimed && <MyClaim signUp={signUp} slot={slot} claim={claim} />}
      {canClaim && openCount > 0 && (
        <ListRow
          title={t('slot.open', { count: openCount })}
          leading={
            <View style={styles.openSpot}>
              <Icon name="plus" size={18} />
            </View>
          }
          action={<Button label={t('slot.claim')} aria-label={claimLabel} onPress={() => claim.claimSlot()} />}
        />
      )}
      {claim.otherClaims.map((otherClaim) => (
        <ClaimRow
          key={otherClaim.user.id}
          slot={slot}
          claim={otherClaim}
          canRemove={signUp.canEdit && isOpen(signUp)}
        />
      ))}
    </Card>
  )
}

const BORDER_WIDTH = 2

const useStyles = createStyles((colors) => ({
  card: {
    gap: 0,
    padding: spacing.lg - BORDER_WIDTH,
    paddingBottom: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  claimedCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  refusal: { marginTop: spacing.md, marginBottom: spacing.xs },
  fullTarget: { margin: -spacing.md, padding: spacing.md },
  openSpot: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
  },
}))
