import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, isNotFoundError } from '@/api/errors'

import { ErrorState } from './ErrorState'
import { NotFoundState } from './NotFoundState'
import { ScrollScreen } from './Screen'
import { SkeletonList } from './Skeleton'

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'error'> & { data: Data | undefined; refetch: () => unknown }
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
  if (!query.error) return skeleton
  return (
    <ScrollScreen>
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
    </ScrollScreen>
  )
}
