import { Switch } from 'react-native'

import { fixedColors } from '@/constants/colors'
import { useColors } from '@/hooks/useTheme'

import { ListRow, type ListRowProps } from './ListRow'

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean
  isDisabled?: boolean
  onValueChange: (value: boolean) => void
}

export function SwitchRow({ value, isDisabled, onValueChange, ...props }: SwitchRowProps) {
  const colors = useColors()
  const control = (
    <Switch
      aria-label={props.title}
      value={value}
      disabled={isDisabled}
      onValueChange={onValueChange}
      hitSlop={12}
      trackColor={{ false: colors.switchTrack, true: colors.primary }}
      ios_backgroundColor={colors.switchTrack}
      thumbColor={fixedColors.white}
    />
  )

  return <ListRow trailing={control} {...props} />
}
