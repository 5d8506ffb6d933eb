import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'

import { useDeviceServices } from '@/device/DeviceServicesContext'
import { formatShortDate, formatTime } from '@/i18n/format'

import type { ControlledProps, FieldLayoutProps } from './Field'
import { PickerField } from './PickerField'

interface DateFieldProps<Values extends FieldValues> extends ControlledProps<Values, Date | null>, FieldLayoutProps {
  /** The part of the Date that the field shows and changes. */
  mode?: 'date' | 'time'
  minimumDate?: Date
  maximumDate?: Date
  /** The picker's initial value while the field is null. */
  initialDate?: Date
  placeholder?: string
  /** Called after the form value changes. */
  onChange?: (value: Date, previousValue: Date | null) => void
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  mode = 'date',
  minimumDate,
  maximumDate,
  initialDate,
  onChange,
  ...props
}: DateFieldProps<Values>) {
  const { DateTimePicker } = useDeviceServices()
  const { field, fieldState } = useController({ control, name })
  const [pickerValue, setPickerValue] = useState<Date | null>(null)
  const value: Date | null = field.value
  const formatValue = mode === 'date' ? formatShortDate : formatTime

  function handleConfirm(confirmedValue: Date) {
    setPickerValue(null)
    field.onChange(confirmedValue)
    onChange?.(confirmedValue, value)
  }

  return (
    <>
      <PickerField
        valueText={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        error={fieldState.error?.message}
        onPress={() => setPickerValue(value ?? initialDate ?? new Date())}
        {...props}
      />
      {pickerValue && (
        <DateTimePicker
          mode={mode}
          title={props.label}
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </>
  )
}
