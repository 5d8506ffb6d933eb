import type { TFunction } from 'i18next'

export type EventParamList = {
  EventDetail: { eventId: string }
  /** Edits `eventId`, or without it creates an event, on `date` ("2027-03-06") if given. */
  EventForm: { groupId: string; eventId?: string; date?: string }
  CalendarLinks: undefined
}

export function renderEventRoutes(_t: TFunction) {
  return null
}
