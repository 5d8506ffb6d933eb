import { useController, type FieldValues } from 'react-hook-form'

import { SwitchRow, type SwitchRowProps } from '../SwitchRow'
import type { ControlledProps } from './Field'

interface SwitchFieldProps<Values extends FieldValues>
  extends ControlledProps<Values, boolean>, Pick<SwitchRowProps, 'icon' | 'isDisabled'> {
  label: string
  hint?: string
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...props
}: SwitchFieldProps<Values>) {
  const { field } = useController({ control, name })

  return <SwitchRow title={label} subtitle={hint} value={field.value} onValueChange={field.onChange} {...props} />
}
