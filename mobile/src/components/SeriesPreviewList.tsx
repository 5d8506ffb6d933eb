import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, hasErrorCode } from '@/api/errors'
import type { Schemas } from '@/api/types'

import { Badge } from './Badge'
import { Notice } from './Notice'
import { OccurrenceList, OccurrenceRow } from './OccurrenceList'
import { SectionLabel } from './SectionLabel'
import { SkeletonCard } from './Skeleton'

interface PreviewItem {
  occurrenceDate: string
  action: Schemas['OccurrenceAction']
}

interface SeriesPreviewListProps<Item> {
  query: UseQueryResult<{ items: Item[]; changedCount: number }>
  /** Renders the values of a date that stays in the series. */
  renderValues: (item: Item) => ReactNode
}

/** What saving would do to each upcoming date, as computed by the server code that saves. */
export function SeriesPreviewList<Item extends PreviewItem>({ query, renderValues }: SeriesPreviewListProps<Item>) {
  const { t } = useTranslation('events')

  if (hasErrorCode(query.error, 'version_conflict')) return <Notice kind="warning" message={t('preview.conflict')} />
  if (query.error) return <Notice kind="warning" message={getErrorMessage(query.error)} />
  if (!query.data) return <SkeletonCard hasButtons />

  function renderOutcome(item: Item) {
    if (item.action === 'added') return <Badge label={t('preview.added')} icon="plus" />
    if (item.action === 'removed') return <Badge label={t('preview.removed')} tone="error" />
    return renderValues(item)
  }

  const { items, changedCount } = query.data
  return (
    <>
      <SectionLabel>
        {changedCount > 0 ? t('preview.changing', { count: changedCount }) : t('preview.upcoming')}
      </SectionLabel>
      <OccurrenceList
        items={changedCount > 0 ? items.filter((item) => item.action !== 'unchanged') : items}
        renderRow={(item) => (
          <OccurrenceRow
            key={`${item.occurrenceDate} ${item.action}`}
            date={item.occurrenceDate}
            isDetached={item.action === 'detached'}
          >
            {renderOutcome(item)}
          </OccurrenceRow>
        )}
      />
    </>
  )
}
