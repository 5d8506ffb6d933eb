import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'

import { Badge } from './Badge'
import { Text } from './Text'

export interface ValueChange {
  before: string
  after: string
}

/** The previous and new values of one date in a series preview, or "Updated" if none of them differs. */
export function ValueChangeList({ changes }: { changes: ValueChange[] }) {
  const { t } = useTranslation('events')

  if (changes.length === 0) return <Badge label={t('preview.updated')} />
  return (
    <View style={styles.changes}>
      {changes.map((change) => (
        <View key={change.after} accessible aria-label={t('preview.change', { ...change })} style={styles.change}>
          <Text variant="secondary" style={styles.previousValue}>
            {change.before}
          </Text>
          <Text variant="button" color="primary" style={styles.nextValue}>{`→ ${change.after}`}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  changes: { flex: 1 },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
  previousValue: { flexShrink: 1, textAlign: 'right', textDecorationLine: 'line-through' },
  nextValue: { flexShrink: 1, textAlign: 'right' },
})
