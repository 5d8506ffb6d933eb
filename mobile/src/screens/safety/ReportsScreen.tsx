import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'

import { useReports } from '@/api/safety'
import { EmptyState } from '@/components/EmptyState'
import { QueryBoundary } from '@/components/QueryBoundary'
import { CardSeparator, Screen, ScrollScreen, useContentPadding } from '@/components/Screen'
import { SkeletonList } from '@/components/Skeleton'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import type { RootScreenProps } from '@/navigation/types'

import { ReportCard } from './ReportCard'

export function ReportsScreen({ route }: RootScreenProps<'Reports'>) {
  const { t } = useTranslation('safety')
  const { groupId } = route.params
  const reportsQuery = useReports(groupId)
  const refreshControl = useRefreshControl(reportsQuery.refetch)
  const contentPadding = useContentPadding()

  return (
    <Screen>
      <QueryBoundary query={reportsQuery} skeleton={<SkeletonList leading="avatar" count={2} hasButtons />}>
        {(reports) =>
          reports.length === 0 ? (
            <ScrollScreen refreshControl={refreshControl}>
              <EmptyState illustration="bell" title={t('reports.empty')} message={t('reports.emptyMessage')} />
            </ScrollScreen>
          ) : (
            <FlashList
              data={reports}
              keyExtractor={(report) => report.id}
              renderItem={({ item }) => <ReportCard key={item.id} groupId={groupId} report={item} />}
              ItemSeparatorComponent={CardSeparator}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={contentPadding}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
