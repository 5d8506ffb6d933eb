import dayjs from 'dayjs'
import { useState } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useEvent } from '@/api/events'
import { useSchedule } from '@/api/schedule'
import type { Schemas } from '@/api/types'
import { ChoiceRow } from '@/components/ChoiceRow'
import { DateTile } from '@/components/DateTile'
import { ExpandableRows } from '@/components/ExpandableRows'
import { PickerField } from '@/components/form/PickerField'
import { SwitchField } from '@/components/form/SwitchField'
import { QueryBoundary } from '@/components/QueryBoundary'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { formatShortDate } from '@/i18n/format'
import { eventTones, formatEventTime, getEventDates, isOpen } from '@/schedule/events'

import type { SignUpFormValues } from './signUpValues'

const LINKABLE_MONTH_COUNT = 3

/** The event that a new sign-up is linked to, and whether it covers the event's whole series. */
export function LinkedEventFields({ groupId }: { groupId: string }) {
  const { t } = useTranslation('signUps')
  const { control, setValue } = useFormContext<SignUpFormValues>()
  const { field, fieldState } = useController({ control, name: 'eventId' })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const event = useEvent(field.value).data

  function selectEvent(selectedEvent: Schemas['Event']) {
    setIsSheetOpen(false)
    field.onChange(selectedEvent.id)
    if (!selectedEvent.seriesId) setValue('isForEventSeries', false)
  }

  return (
    <>
      <PickerField
        label={t('form.event')}
        valueText={event && `${event.title} · ${formatShortDate(getEventDates(event).firstDate)}`}
        placeholder={t('form.chooseEvent')}
        hint={t('form.linkedHint')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {event?.seriesId && (
        <SwitchField
          control={control}
          name="isForEventSeries"
          label={t('form.everyDate')}
          hint={t('form.everyDateHint')}
        />
      )}
      <Sheet title={t('form.chooseEvent')} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <EventChoices groupId={groupId} selectedId={field.value} onSelect={selectEvent} />
      </Sheet>
    </>
  )
}

interface EventChoicesProps {
  groupId: string
  selectedId: string
  onSelect: (event: Schemas['Event']) => void
}

function EventChoices({ groupId, selectedId, onSelect }: EventChoicesProps) {
  const { t } = useTranslation('signUps')
  const hasLargeText = useHasLargeText()
  const from = dayjs().startOf('month')
  const scheduleQuery = useSchedule(
    { from: from.toISOString(), to: from.add(LINKABLE_MONTH_COUNT + 1, 'month').toISOString() },
    groupId
  )

  return (
    <QueryBoundary query={scheduleQuery}>
      {(items) => {
        const events = items.flatMap(({ event }) => (event && isOpen(event) ? [event] : []))
        if (events.length === 0) return <Text variant="secondary">{t('form.noEvents')}</Text>
        return (
          <ExpandableRows
            items={events}
            initialCount={20}
            renderRow={(event) => (
              <ChoiceRow
                key={event.id}
                leading={<DateTile date={getEventDates(event).firstDate} tone={eventTones[event.type]} />}
                title={event.title}
                // In large text the row omits its date tile.
                subtitle={hasLargeText ? formatShortDate(getEventDates(event).firstDate) : formatEventTime(event)}
                isSelected={event.id === selectedId}
                onPress={() => onSelect(event)}
              />
            )}
          />
        )
      }}
    </QueryBoundary>
  )
}
