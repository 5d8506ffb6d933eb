import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { SeriesPreviewList } from '@/components/SeriesPreviewList'
import { Text } from '@/components/Text'
import { ValueChangeList } from '@/components/ValueChangeList'
import { formatTime } from '@/i18n/format'

import { listValueChanges } from './occurrenceChanges'

export function SeriesPreview({ query }: { query: UseQueryResult<Schemas['SeriesPreview']> }) {
  return <SeriesPreviewList query={query} renderValues={(item) => <OccurrenceValues {...item} />} />
}

function OccurrenceValues({ action, isCancelled, before, after }: Schemas['OccurrencePreview']) {
  const { t } = useTranslation('events')

  if (isCancelled) return <Badge label={t('preview.cancelled')} tone="neutral" />
  if (!before) return null
  if (action !== 'changed' || !after) return <Text variant="secondary">{formatTime(before.start)}</Text>
  return <ValueChangeList changes={listValueChanges(before, after)} />
}
