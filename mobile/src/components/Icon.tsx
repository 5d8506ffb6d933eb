import Feather from '@expo/vector-icons/Feather'
import type { StyleProp, TextStyle } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { useColors } from '@/hooks/useTheme'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
  style?: StyleProp<TextStyle>
}

/** A decorative icon. The text or control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'secondaryText', style }: IconProps) {
  const colors = useColors()

  return <Feather aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
