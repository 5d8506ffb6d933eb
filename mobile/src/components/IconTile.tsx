import { StyleSheet, View } from 'react-native'

import { tones, type Tone } from '@/constants/colors'
import { radii } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'

interface IconTileProps {
  name: IconName
  tone?: Tone
}

/** An icon on a rounded square, at the start of a row. */
export function IconTile({ name, tone = 'primary' }: IconTileProps) {
  const colors = useColors()
  const { foreground, background } = tones[tone]

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} color={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
})
