import { useController, type FieldValues } from 'react-hook-form'

import { Input, type InputProps } from '../Input'
import { Field, type ControlledProps, type FieldLayoutProps } from './Field'

export type TextFieldProps<Values extends FieldValues> = ControlledProps<Values, string> &
  FieldLayoutProps &
  Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'>

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  hint,
  containerStyle,
  ...props
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field

  return (
    <Field
      label={label}
      isOptional={isOptional}
      hint={hint}
      error={fieldState.error?.message}
      containerStyle={containerStyle}
    >
      <Input
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        hasError={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    </Field>
  )
}
