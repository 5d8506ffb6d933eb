import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { queryKeys } from './queryKeys'
import type { Schemas } from './types'
import { useScheduleMutation } from './useScheduleMutation'

export function fetchSeries(seriesId: string): Promise<Schemas['Series']> {
  return unwrapResponse(api.GET('/series/{seriesId}', { params: { path: { seriesId } } }))
}

/** An edit needs the current version, so the series leaves the cache with its screen. */
export function useSeries(seriesId: string) {
  return useQuery({ queryKey: queryKeys.series(seriesId), queryFn: () => fetchSeries(seriesId), gcTime: 0 })
}

/** Returns what saving `body` would do. While `body` is undefined or its preview loads, the last preview remains. */
export function useSeriesPreview(seriesId: string | undefined, body: Schemas['SeriesPatch'] | undefined) {
  return useQuery({
    queryKey: queryKeys.seriesPreview(seriesId, body),
    queryFn:
      seriesId && body
        ? () => unwrapResponse(api.POST('/series/{seriesId}/preview', { params: { path: { seriesId } }, body }))
        : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}

export function useUpdateSeries() {
  return useScheduleMutation(({ seriesId, body }: { seriesId: string; body: Schemas['SeriesPatch'] }) =>
    unwrapResponse(api.PATCH('/series/{seriesId}', { params: { path: { seriesId } }, body }))
  )
}
