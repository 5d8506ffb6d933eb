import dayjs from 'dayjs'
import type { ReactNode } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'
import { useShiftRepeatRule } from '@/hooks/useShiftRepeatRule'
import { shiftEnd, type EventFormValues, type EventTimeValues } from '@/schedule/eventValues'

import { DateField } from '../form/DateField'
import { FieldRow } from '../form/FieldRow'
import { SwitchRow } from '../SwitchRow'

/** The dates and times of an event. `children` are further switch rows. */
export function EventTimeFields({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('events')
  const { control, setValue } = useFormContext<EventFormValues>()
  const [isAllDay, startDate, endDate] = useWatch({ control, name: ['isAllDay', 'startDate', 'endDate'] })
  const { handleStartChange, revalidateTime } = useTimeDependencies()
  const shiftRepeatRule = useShiftRepeatRule()
  const isMultiDay = !dayjs(endDate).isSame(startDate, 'day')

  function handleStartDateChange(date: Date, previousDate: Date | null) {
    handleStartChange({ startDate: previousDate ?? date })
    shiftRepeatRule(date, previousDate)
  }

  function handleAllDayChange(value: boolean) {
    setValue('isAllDay', value, { shouldDirty: true })
    revalidateTime()
  }

  function handleMultiDayChange(value: boolean) {
    setValue('endDate', value ? dayjs(startDate).add(1, 'day').toDate() : startDate, { shouldDirty: true })
    revalidateTime()
  }

  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t(isMultiDay ? 'form.firstDay' : 'form.startDate')}
          onChange={handleStartDateChange}
        />
        {isMultiDay && (
          <DateField
            control={control}
            name="endDate"
            label={t('form.lastDay')}
            minimumDate={startDate}
            onChange={revalidateTime}
          />
        )}
      </FieldRow>
      <TimeOfDayFields />
      <View style={styles.switches}>
        <SwitchRow title={t('allDay')} value={isAllDay} onValueChange={handleAllDayChange} />
        <SwitchRow title={t('form.multiDay')} value={isMultiDay} onValueChange={handleMultiDayChange} />
        {children}
      </View>
    </>
  )
}

/** The start and end times, which an all-day event does not have. Moving the start moves the end with it. */
export function TimeOfDayFields() {
  const { t } = useTranslation('events')
  const { control } = useFormContext<EventFormValues>()
  const isAllDay = useWatch({ control, name: 'isAllDay' })
  const { handleStartChange, revalidateTime } = useTimeDependencies()

  if (isAllDay) return null
  return (
    <FieldRow>
      <DateField
        control={control}
        name="startTime"
        mode="time"
        label={t('form.startTime')}
        onChange={(time, previousTime) => handleStartChange({ startTime: previousTime ?? time })}
      />
      <DateField control={control} name="endTime" mode="time" label={t('form.endTime')} onChange={revalidateTime} />
    </FieldRow>
  )
}

function useTimeDependencies() {
  const { getValues, setValue, trigger } = useFormContext<EventFormValues>()

  /** The time fields are validated together, and at once, so that a past time shows before the user saves. */
  function revalidateTime() {
    void trigger(['startDate', 'startTime', 'endDate', 'endTime'])
  }

  function handleStartChange(previousStart: Partial<EventTimeValues>) {
    const values = getValues()
    const { endDate, endTime } = shiftEnd({ ...values, ...previousStart }, values)
    setValue('endDate', endDate, { shouldDirty: true })
    setValue('endTime', endTime, { shouldDirty: true })
    revalidateTime()
  }

  return { handleStartChange, revalidateTime }
}

const styles = StyleSheet.create({ switches: { marginVertical: -spacing.xs } })
