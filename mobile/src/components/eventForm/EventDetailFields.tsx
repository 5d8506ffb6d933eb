import { useController, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'

import { spacing } from '@/constants/layout'
import { formatDuration } from '@/i18n/format'
import { EVENT_TYPES } from '@/schedule/eventSchema'
import type { EventFormValues } from '@/schedule/eventValues'

import { Chip } from '../Chip'
import { ChipGroup } from '../ChipGroup'
import { Field } from '../form/Field'
import { SelectField } from '../form/SelectField'
import { TextField } from '../form/TextField'

const ARRIVAL_LEAD_MINUTES = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120]

/** The narrowest window in which a card holds the four types in one row. */
const SINGLE_ROW_MIN_WIDTH = 350

export function TitleAndTypeFields() {
  const { t } = useTranslation('events')
  const { control } = useFormContext<EventFormValues>()
  const { field: typeField } = useController({ control, name: 'type' })
  const { width, fontScale } = useWindowDimensions()
  const hasTwoColumns = width / fontScale < SINGLE_ROW_MIN_WIDTH

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <Field label={t('form.type')}>
        <ChipGroup label={t('form.type')}>
          {EVENT_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`types.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
              style={[styles.type, hasTwoColumns && styles.halfWidth]}
            />
          ))}
        </ChipGroup>
      </Field>
    </>
  )
}

export function LocationAndSpotsFields() {
  const { t } = useTranslation('events')
  const { control } = useFormContext<EventFormValues>()

  return (
    <>
      <TextField
        control={control}
        name="location"
        label={t('form.location')}
        placeholder={t('form.locationPlaceholder')}
        autoCapitalize="words"
        textContentType="location"
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="spots"
        label={t('form.spots')}
        placeholder={t('form.noLimit')}
        inputMode="numeric"
      />
    </>
  )
}

export function ArrivalAndNotesFields() {
  const { t } = useTranslation('events')
  const { control } = useFormContext<EventFormValues>()
  const [isAllDay, arrivalLeadMin] = useWatch({ control, name: ['isAllDay', 'arrivalLeadMin'] })
  const arrivalOptions = [...new Set([...ARRIVAL_LEAD_MINUTES, arrivalLeadMin])].map((minuteCount) => ({
    value: minuteCount,
    label: minuteCount === 0 ? t('form.onTime') : t('detail.arriveEarly', { duration: formatDuration(minuteCount) }),
  }))

  return (
    <>
      {!isAllDay && (
        <SelectField control={control} name="arrivalLeadMin" label={t('form.arrival')} options={arrivalOptions} />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('form.notes')}
        placeholder={t('form.notesPlaceholder')}
        isOptional
        multiline
      />
    </>
  )
}

const styles = StyleSheet.create({
  type: { flexGrow: 1, paddingHorizontal: spacing.xs },
  halfWidth: { minWidth: '45%', paddingHorizontal: spacing.md },
})
