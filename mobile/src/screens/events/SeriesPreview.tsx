import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage, hasErrorCode } from '@/api/errors'
import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Notice } from '@/components/Notice'
import { OccurrenceList, OccurrenceRow } from '@/components/OccurrenceList'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonCard } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { formatTime } from '@/i18n/format'

import { listValueChanges } from './occurrenceChanges'

type Occurrence = Schemas['OccurrencePreview']

/** What saving would do to each upcoming date, as computed by the server code that saves. */
export function SeriesPreview({ query }: { query: UseQueryResult<Schemas['SeriesPreview']> }) {
  const { t } = useTranslation('events')

  if (hasErrorCode(query.error, 'version_conflict')) return <Notice kind="warning" message={t('preview.conflict')} />
  if (query.error) return <Notice kind="warning" message={getErrorMessage(query.error)} />
  if (!query.data) return <SkeletonCard hasButtons />

  const { items, changedCount } = query.data
  return (
    <>
      <SectionLabel>
        {changedCount > 0 ? t('preview.changing', { count: changedCount }) : t('preview.upcoming')}
      </SectionLabel>
      <OccurrenceList
        items={changedCount > 0 ? items.filter((item) => item.action !== 'unchanged') : items}
        renderRow={(item) => (
          <OccurrenceRow key={item.occurrenceDate} date={item.occurrenceDate} isDetached={item.action === 'detached'}>
            <OccurrenceOutcome {...item} />
          </OccurrenceRow>
        )}
      />
    </>
  )
}

function OccurrenceOutcome({ action, isCancelled, before, after }: Occurrence) {
  const { t } = useTranslation('events')

  if (action === 'added') return <Badge label={t('preview.added')} icon="plus" />
  if (action === 'removed') return <Badge label={t('preview.removed')} tone="error" />
  if (isCancelled) return <Badge label={t('preview.cancelled')} tone="neutral" />
  if (!before) return null
  if (action !== 'changed' || !after) return <Text variant="secondary">{formatTime(before.start)}</Text>

  const changes = listValueChanges(before, after)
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
