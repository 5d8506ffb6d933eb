import { useState } from 'react'
import { View } from 'react-native'

import { ChoiceRow } from '@/components/ChoiceRow'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'

interface ChoiceSettingRowProps<Value> {
  icon: IconName
  title: string
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows a setting's value, and opens a sheet with its options. */
export function ChoiceSettingRow<Value extends string | number>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceSettingRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)

  function selectValue(selectedValue: Value) {
    setIsOpen(false)
    if (selectedValue !== value) onChange(selectedValue)
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ChoiceRow
              key={option.value}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}
