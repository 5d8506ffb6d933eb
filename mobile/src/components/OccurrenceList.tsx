import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { minTargetSize, spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { createStyles } from '@/hooks/useTheme'
import { formatShortDate } from '@/i18n/format'

import { Badge } from './Badge'
import { Card } from './Card'
import { ExpandableRows } from './ExpandableRows'
import { Text } from './Text'

interface OccurrenceListProps<Item> {
  items: Item[]
  renderRow: (item: Item) => ReactElement
}

/** The card of the dates that a series edit touches. */
export function OccurrenceList<Item>(props: OccurrenceListProps<Item>) {
  const styles = useStyles()

  return (
    <Card style={styles.card}>
      <View style={styles.rows}>
        <ExpandableRows initialCount={4} {...props} />
      </View>
    </Card>
  )
}

interface OccurrenceRowProps {
  date: string
  isDetached: boolean
  /** What happens to a date that is not detached. */
  children: ReactNode
}

export function OccurrenceRow({ date, isDetached, children }: OccurrenceRowProps) {
  const { t } = useTranslation('events')
  const styles = useStyles()
  const hasLargeText = useHasLargeText()

  return (
    <View style={styles.row}>
      <Text variant={isDetached ? 'secondary' : 'bodyStrong'} style={hasLargeText && styles.stackedDate}>
        {formatShortDate(date)}
      </Text>
      {isDetached ? <Badge label={t('preview.detached')} tone="neutral" /> : children}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Clips the bottom border of the last row.
  rows: { marginBottom: -1 },
  stackedDate: { width: '100%' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: minTargetSize,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
}))
