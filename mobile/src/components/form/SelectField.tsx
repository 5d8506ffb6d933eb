import { useState } from 'react'
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form'

import { ChoiceSheet, type Choice } from '../ChoiceSheet'
import type { ControlledProps, FieldLayoutProps } from './Field'
import { PickerField } from './PickerField'

interface SelectFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends FieldLayoutProps {
  control: ControlledProps<Values, unknown>['control']
  name: Name
  options: readonly Choice<FieldPathValue<Values, Name>>[]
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

  return (
    <>
      <PickerField
        valueText={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <ChoiceSheet
        title={props.label}
        isVisible={isOpen}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
