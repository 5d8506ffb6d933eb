import { View } from 'react-native'

import { ChoiceRow } from './ChoiceRow'
import { Sheet } from './Sheet'

export interface Choice<Value> {
  value: Value
  label: string
  description?: string
}

interface ChoiceSheetProps<Value> {
  title: string
  isVisible: boolean
  options: readonly Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
  onClose: () => void
}

/** A sheet with one choice among `options`. A press on any of them closes it. */
export function ChoiceSheet<Value>({ options, value, onChange, ...props }: ChoiceSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    props.onClose()
    if (selectedValue !== value) onChange(selectedValue)
  }

  return (
    <Sheet {...props}>
      <View role="radiogroup" aria-label={props.title}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  )
}
