import { useSeriesPreview } from '@/api/series'
import type { Schemas } from '@/api/types'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { seriesEditSchema } from '@/schedule/eventSchema'
import { buildSeriesChanges, type EventFormValues } from '@/schedule/eventValues'

const PREVIEW_DELAY_MS = 250

/** Asks the server what saving `values` would do to `series`, whenever the user pauses on valid values. */
export function useLivePreview(series: Schemas['Series'] | undefined, base: EventFormValues, values: EventFormValues) {
  const isValid = series !== undefined && seriesEditSchema.safeParse(values).success
  // A string keeps its identity across renders, which the debounce needs.
  const patchJson = isValid
    ? JSON.stringify({ ...buildSeriesChanges(base, values), version: series.version })
    : undefined
  const debouncedJson = useDebouncedValue(patchJson, PREVIEW_DELAY_MS)
  const patch = debouncedJson ? (JSON.parse(debouncedJson) as Schemas['SeriesPatch']) : undefined

  return useSeriesPreview(series?.id, patch)
}
