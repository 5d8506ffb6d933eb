import type { Schemas } from '@/api/types'
import type { ValueChange } from '@/components/ValueChangeList'
import { i18n } from '@/i18n'
import { formatTime, formatTimeRange } from '@/i18n/format'

type OccurrenceValues = Schemas['OccurrenceValues']

/** Lists the start time, location and spots that differ, as text. A new end alone shows as a time range. */
export function listValueChanges(before: OccurrenceValues, after: OccurrenceValues): ValueChange[] {
  const formatTimes = (values: OccurrenceValues) =>
    before.start === after.start ? formatTimeRange(values.start, values.end) : formatTime(values.start)

  return [formatTimes, formatLocation, formatSpots]
    .map((format) => ({ before: format(before), after: format(after) }))
    .filter((change) => change.before !== change.after)
}

function formatLocation({ location }: OccurrenceValues): string {
  return location || i18n.t('events:preview.noLocation')
}

function formatSpots({ spots }: OccurrenceValues): string {
  return spots === undefined ? i18n.t('events:form.noLimit') : i18n.t('events:preview.spots', { count: spots })
}
