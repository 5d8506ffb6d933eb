import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { DateTile } from '@/components/DateTile'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { useSpotCounts } from '@/hooks/useSpotCounts'
import { hasEnded } from '@/schedule/events'
import { formatWeekdays } from '@/schedule/repeat'
import { formatOpenSpots } from '@/schedule/signUps'

export function SignUpSummary({ signUp }: { signUp: Schemas['SignUp'] }) {
  const { t } = useTranslation('signUps')
  const hasLargeText = useHasLargeText()
  const { openCount, totalCount } = useSpotCounts(signUp)
  const repeatText = signUp.repeat && t('detail.repeats', { weekdays: formatWeekdays(signUp.repeat.weekdays) })
  const isCancelled = signUp.status === 'cancelled'

  return (
    <Card>
      <View style={hasLargeText ? styles.column : styles.row}>
        <DateTile date={signUp.eventDate} tone="warning" />
        <View style={!hasLargeText && styles.text}>
          <Text variant="heading" role="heading">
            {signUp.title}
          </Text>
          <Text variant="secondary">{formatOpenSpots({ openCount, totalCount })}</Text>
          {repeatText && <Text variant="secondary">{repeatText}</Text>}
        </View>
      </View>
      <ProgressBar label={t('detail.progress')} progress={1 - openCount / totalCount} />
      {isCancelled && <Notice kind="error" icon="x-circle" message={t('detail.cancelled')} />}
      {!isCancelled && hasEnded(signUp) && <Notice message={t('detail.ended')} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.md },
  text: { flex: 1 },
})
