import { useController, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { compactMaxFontScale, spacing } from '@/constants/layout'
import { formatWeekday } from '@/i18n/format'
import { countOccurrences, createRepeatValues, type RepeatValues } from '@/schedule/repeat'
import { listWeekdays } from '@/schedule/weekdays'

import { Chip } from '../Chip'
import { SwitchRow } from '../SwitchRow'
import { DateField } from './DateField'
import { Field } from './Field'

/** The narrowest window in which a card holds seven targets of the minimum size in one row. */
const SINGLE_ROW_MIN_WIDTH = 384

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
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_MIN_WIDTH

  function toggleWeekday(weekday: number) {
    const others = field.value.filter((other) => other !== weekday)
    field.onChange(field.value.includes(weekday) ? others : [...others, weekday].sort())
    clearErrors('until')
  }

  return (
    <View style={styles.rule}>
      <Field label={t('repeat.weekdays')} error={fieldState.error?.message}>
        <View role="group" aria-label={t('repeat.weekdays')} style={isSingleRow ? styles.singleRow : styles.twoRows}>
          {listWeekdays().map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, isSingleRow ? 'narrow' : 'short')}
              aria-label={formatWeekday(weekday)}
              isSelected={field.value.includes(weekday)}
              maxFontScale={compactMaxFontScale}
              onPress={() => toggleWeekday(weekday)}
              style={isSingleRow ? styles.singleRowDay : styles.twoRowsDay}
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
  singleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  singleRowDay: { flex: 1, maxWidth: 48, paddingHorizontal: 0 },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  twoRowsDay: { width: '23%', paddingHorizontal: 0 },
})
