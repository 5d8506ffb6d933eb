import { CalendarLinksScreen } from '@/screens/calendarLinks/CalendarLinksScreen'
import { EventDetailScreen } from '@/screens/events/EventDetailScreen'
import { EventFormScreen } from '@/screens/events/EventFormScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type EventParamList = {
  EventDetail: { eventId: string }
  /** Edits `eventId`, or without it creates an event, on `date` ("2027-03-06") if given. */
  EventForm: { groupId: string; eventId?: string; date?: string; isAfterEmptyScan?: boolean }
  CalendarLinks: undefined
}

export function renderEventRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen name="EventDetail" component={EventDetailScreen} options={{ title: t('events:detail.title') }} />
      <Stack.Screen
        name="CalendarLinks"
        component={CalendarLinksScreen}
        options={{ title: t('calendarLinks:title') }}
      />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen
          name="EventForm"
          component={EventFormScreen}
          options={({ route }) => ({
            title: t(route.params.eventId ? 'events:form.editTitle.other' : 'events:form.createTitle'),
          })}
        />
      </Stack.Group>
    </>
  )
}
