import { useSeriesPreview } from '@/api/series'
import type { Schemas } from '@/api/types'
import { useDebouncedPatch } from '@/hooks/useDebouncedPatch'
import { seriesEditSchema } from '@/schedule/eventSchema'
import { buildSeriesChanges, type EventFormValues } from '@/schedule/eventValues'

/** Asks the server what saving `values` would do to `series`, whenever the user pauses on valid values. */
export function useLivePreview(series: Schemas['Series'] | undefined, base: EventFormValues, values: EventFormValues) {
  const isValid = series !== undefined && seriesEditSchema.safeParse(values).success
  const patch = useDebouncedPatch(
    isValid ? { ...buildSeriesChanges(base, values), version: series.version } : undefined
  )

  return useSeriesPreview(series?.id, patch)
}
