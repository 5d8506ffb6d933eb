import { useController, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { compactMaxFontScale, spacing } from '@/constants/layout'
import { formatWeekday } from '@/i18n/format'
import { countOccurrences, createRepeatValues, type RepeatValues } from '@/schedule/repeat'
import { listWeekdays } from '@/schedule/weekdays'

import { Chip } from '../Chip'
import { SwitchRow } from '../SwitchRow'
import { DateField } from './DateField'
import { Field } from './Field'

/** The "Repeat weekly" switch of a new event or sign-up, with its rule and the number of dates. */
export function RepeatFields() {
  const { t } = useTranslation('events')
  const { control, setValue } = useFormContext<RepeatValues>()
  const { field } = useController({ control, name: 'isRepeating' })
  const [startDate, weekdays, until] = useWatch({ control, name: ['startDate', 'weekdays', 'until'] })

  function handleToggle(isRepeating: boolean) {
    const defaults = createRepeatValues(startDate)
    setValue('weekdays', defaults.weekdays)
    setValue('until', defaults.until)
    field.onChange(isRepeating)
  }

  return (
    <View>
      <SwitchRow title={t('repeat.toggle')} value={field.value} onValueChange={handleToggle} />
      {field.value && (
        <RepeatRuleFields hint={t('repeat.dateCount', { count: countOccurrences({ startDate, weekdays, until }) })} />
      )}
    </View>
  )
}

/** The weekdays and the end date of a series. */
export function RepeatRuleFields({ hint }: { hint?: string }) {
  const { t } = useTranslation('events')
  const { control, clearErrors } = useFormContext<RepeatValues>()
  const { field, fieldState } = useController({ control, name: 'weekdays' })

  function toggleWeekday(weekday: number) {
    const others = field.value.filter((other) => other !== weekday)
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday].sort())
    clearErrors('until')
  }

  return (
    <View style={styles.rule}>
      <Field label={t('repeat.weekdays')} error={fieldState.error?.message}>
        <View role="group" aria-label={t('repeat.weekdays')} style={styles.weekdays}>
          {listWeekdays().map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'narrow')}
              aria-label={formatWeekday(weekday)}
              isSelected={field.value.includes(weekday)}
              maxFontScale={compactMaxFontScale}
              onPress={() => toggleWeekday(weekday)}
              style={styles.weekday}
            />
          ))}
        </View>
      </Field>
      <DateField control={control} name="until" label={t('repeat.until')} hint={hint} minimumDate={new Date()} />
    </View>
  )
}

const styles = StyleSheet.create({
  rule: { gap: spacing.md, paddingBottom: spacing.xs },
  weekdays: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  // A week stays on one line, as in a calendar, also where that makes a day narrower than other targets.
  weekday: { flex: 1, minWidth: 0, maxWidth: 48, paddingHorizontal: 0 },
})
