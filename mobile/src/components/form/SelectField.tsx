import { useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'

import { ChoiceRow } from '../ChoiceRow'
import { Sheet } from '../Sheet'
import type { ControlledProps, FieldLayoutProps } from './Field'
import { PickerField } from './PickerField'

export interface SelectOption<Value> {
  value: Value
  label: string
  description?: string
}

interface SelectFieldProps<Values extends FieldValues, Value> extends ControlledProps<Values, Value>, FieldLayoutProps {
  options: readonly SelectOption<Value>[]
  placeholder?: string
}

export function SelectField<Values extends FieldValues, Value extends string | number | null>({
  control,
  name,
  options,
  ...props
}: SelectFieldProps<Values, Value>) {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === field.value)

  function handleSelect(value: Value) {
    setIsOpen(false)
    field.onChange(value)
  }

  return (
    <>
      <PickerField
        valueText={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <Sheet title={props.label} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={props.label}>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              isSelected={option === selectedOption}
              onPress={() => handleSelect(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
