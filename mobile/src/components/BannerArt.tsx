import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import { fixedColors } from '@/constants/colors'

/** Each drawing uses a 160 by 128 canvas and inherits a translucent white stroke and fill. */
const drawings = {
  group: (
    <G transform="rotate(-14 90 100)" stroke="none">
      <Rect x={40} y={56} width={36} height={36} rx={11} />
      <Circle cx={101} cy={74} r={18} />
      <Rect x={40} y={99} width={36} height={36} rx={11} />
      <Rect x={83} y={99} width={36} height={36} rx={11} />
      <Rect x={126} y={99} width={36} height={36} rx={11} />
    </G>
  ),
  game: (
    <G transform="rotate(-18 110 90)">
      <Rect x={40} y={44} width={190} height={110} rx={8} />
      <Path d="M135 44v110M40 72h30v54H40M70 87a14 14 0 0 1 0 24" fill="none" />
      <Circle cx={135} cy={99} r={22} fill="none" />
    </G>
  ),
  practice: (
    <>
      <Path d="M108 34h12l20 70H88zM80 104h68v10H80zM101 58h26M95 80h38" />
      <Circle cx={56} cy={98} r={16} />
      <Path d="M43 89c9 3 14 12 13 25M69 89c-6 2-10 6-12 11" fill="none" />
    </>
  ),
  tournament: (
    <G transform="rotate(10 112 80)">
      <Path d="M84 36h56v30a28 28 0 0 1-56 0zM104 94h16v16h-16zM90 110h44v14H90z" />
      <Path d="M84 44H70v10a18 18 0 0 0 15 18M140 44h14v10a18 18 0 0 1-15 18" fill="none" />
      <Path d="M112 48l4 9 10 1-7 7 2 10-9-5-9 5 2-10-7-7 10-1z" />
    </G>
  ),
  other: (
    <>
      <Path d="M30 128C70 116 130 84 166 28" fill="none" />
      <Path d="M70 112l24-13 3 32zM102 93l21-17 9 31zM130 69l17-21 16 28z" />
    </>
  ),
}

/** A faint drawing in the bottom right corner of a gradient banner, behind its text. */
export function BannerArt({ name }: { name: keyof typeof drawings }) {
  return (
    <View aria-hidden style={styles.art}>
      <Svg width={160} height={128} viewBox="0 0 160 128">
        <G
          fill={fixedColors.faintWhiteOverlay}
          stroke={fixedColors.whiteOverlay}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {drawings[name]}
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({ art: { position: 'absolute', right: 0, bottom: 0 } })
