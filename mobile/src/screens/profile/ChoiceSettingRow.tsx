import { useState } from 'react'

import { ChoiceSheet, type Choice } from '@/components/ChoiceSheet'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import type { Tone } from '@/constants/colors'

interface ChoiceSettingRowProps<Value> {
  icon: IconName
  tone?: Tone
  title: string
  options: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows a setting's value, and opens a sheet with its options. */
export function ChoiceSettingRow<Value extends string | number>({
  icon,
  tone,
  title,
  options,
  value,
  onChange,
}: ChoiceSettingRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        title={title}
        isVisible={isOpen}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
