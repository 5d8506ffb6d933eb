import { fetchEvent, useUpdateEvent } from '@/api/events'
import { fetchSeries, useUpdateSeries } from '@/api/series'
import type { Schemas } from '@/api/types'
import { useScopedEdit } from '@/hooks/useScopedEdit'
import { rebaseFields } from '@/schedule/changedFields'
import { createEventEditSchema, seriesEditSchema } from '@/schedule/eventSchema'
import {
  buildEventChanges,
  buildSeriesChanges,
  createEventValues,
  createSeriesValues,
  shiftEnd,
  type EventFormValues,
} from '@/schedule/eventValues'

export interface EventSource {
  event: Schemas['Event']
  series?: Schemas['Series']
}

export function useEventEdit(initialSource: EventSource) {
  const updateEvent = useUpdateEvent(initialSource.event.id)
  const updateSeries = useUpdateSeries()
  const edit = useScopedEdit({
    initialSource,
    fetchSource: () => fetchSource(initialSource.event),
    createValues,
    createSchema: (base, scope) => (scope === 'allUpcoming' ? seriesEditSchema : createEventEditSchema(base)),
    rebaseValues,
  })
  const { event } = edit.source
  const editedSeries = edit.scope === 'allUpcoming' ? edit.source.series : undefined

  function saveChanges(values: EventFormValues): Promise<void> {
    if (!editedSeries) {
      return edit.awaitSave(
        updateEvent.mutateAsync({ ...buildEventChanges(edit.base, values), version: event.version })
      )
    }
    const body = { ...buildSeriesChanges(edit.base, values), version: editedSeries.version }
    return edit.awaitSave(updateSeries.mutateAsync({ seriesId: editedSeries.id, body }))
  }

  return { ...edit, editedSeries, saveChanges }
}

async function fetchSource({ id, seriesId }: Schemas['Event']): Promise<EventSource> {
  const [event, series] = await Promise.all([fetchEvent(id), seriesId ? fetchSeries(seriesId) : undefined])
  return { event, series }
}

function createValues({ event, series }: EventSource, scope: Schemas['EditScope']): EventFormValues {
  return series && scope === 'allUpcoming' ? createSeriesValues(series, event) : createEventValues(event)
}

function rebaseValues(
  current: EventFormValues,
  previousBase: EventFormValues,
  nextBase: EventFormValues,
  scope: Schemas['EditScope']
): EventFormValues {
  const values = rebaseFields(current, previousBase, nextBase)
  if (scope === 'thisDate') return values
  // A series edit has no date fields and no all-day switch, so edits to them do not carry over.
  const seriesValues = { ...values, startDate: nextBase.startDate, isAllDay: nextBase.isAllDay }
  return { ...seriesValues, endDate: shiftEnd(values, seriesValues).endDate }
}
