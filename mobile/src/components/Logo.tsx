import { View } from 'react-native'
import Svg, { Circle, G, Rect } from 'react-native-svg'

import { fixedColors, lightColors } from '@/constants/colors'

/** The mark of `assets/logo.svg`. */
export function Logo({ size = 76 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={fixedColors.brand} />
        <G fill={fixedColors.white}>
          <Rect x={20} y={20} width={27} height={27} rx={8} />
          <Rect x={20} y={53} width={27} height={27} rx={8} />
          <Rect x={53} y={53} width={27} height={27} rx={8} />
        </G>
        <Circle cx={66.5} cy={33.5} r={14} fill={lightColors.highlight} />
      </Svg>
    </View>
  )
}
