import { useNavigation } from '@react-navigation/native'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, isNotFoundError } from '@/api/errors'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { ErrorState } from './ErrorState'
import { ScrollScreen } from './Screen'
import { SkeletonList } from './Skeleton'

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error' | 'fetchStatus'> & { data: Data | undefined; refetch: () => unknown }
  skeleton?: ReactNode
  /** The title for a 404, such as "This event is no longer available". */
  notFoundTitle?: string
  children: (data: Data) => ReactNode
}

/** Renders `children` with the query's data. Cached data remains visible after any failed refetch except a 404. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  notFoundTitle,
  children,
}: QueryBoundaryProps<Data>) {
  const { t } = useTranslation()

  if (isNotFoundError(query.error)) return <NotFoundState title={notFoundTitle ?? t('notFound')} />
  if (query.data !== undefined) return children(query.data)
  if (query.fetchStatus !== 'paused' && !query.error) return skeleton
  return (
    <ScrollScreen>
      <ErrorState
        message={query.error ? getErrorMessage(query.error) : t('loadOffline')}
        onRetry={() => query.refetch()}
      />
    </ScrollScreen>
  )
}

function NotFoundState({ title }: { title: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScrollScreen>
      <EmptyState illustration="search" title={title} message={t('notFoundMessage')}>
        {navigation.canGoBack() && <Button label={t('goBack')} variant="tonal" onPress={() => navigation.goBack()} />}
      </EmptyState>
    </ScrollScreen>
  )
}
