import dayjs from 'dayjs'
import { useFormContext } from 'react-hook-form'

import { isSameValue } from '@/schedule/changedFields'
import { createRepeatValues, type RepeatValues } from '@/schedule/repeat'

/** Returns the `onChange` of a form's first date. Weekdays and an end date that the user has not set follow it. */
export function useShiftRepeatRule(): (date: Date, previousDate: Date | null) => void {
  const { getValues, setValue, clearErrors } = useFormContext<RepeatValues>()

  return (date, previousDate) => {
    if (!previousDate || !getValues('isRepeating')) return
    const previousDefaults = createRepeatValues(previousDate)
    const defaults = createRepeatValues(date)
    if (isSameValue(getValues('weekdays'), previousDefaults.weekdays)) setValue('weekdays', defaults.weekdays)
    if (dayjs(getValues('until')).isSame(previousDefaults.until, 'day')) setValue('until', defaults.until)
    clearErrors('until')
  }
}
