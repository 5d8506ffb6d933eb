import { useState } from 'react'
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form'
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

interface SelectFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends FieldLayoutProps {
  control: ControlledProps<Values, unknown>['control']
  name: Name
  options: readonly SelectOption<FieldPathValue<Values, Name>>[]
  placeholder?: string
}

export function SelectField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...props
}: SelectFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find((option) => option.value === field.value)

  function handleSelect(value: FieldPathValue<Values, Name>) {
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
