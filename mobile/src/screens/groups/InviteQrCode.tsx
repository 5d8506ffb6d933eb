import type { Ref } from 'react'
import Svg, { Path, Rect, Text } from 'react-native-svg'
import { encode } from 'uqr'

import { fixedColors } from '@/constants/colors'
import { fonts } from '@/constants/typography'

const WIDTH = 224
const HEIGHT = 260
const TEXT_MARGIN = 20
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_MODULE_COUNT = 4
const LINE_HEIGHT = 15
const MAX_FONT_SIZE = 12
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62

/** The QR code of `url` above the link in words. Both are one SVG, so the image that `ref` exports contains both. */
export function InviteQrCode({ url, ref }: { url: string; ref: Ref<Svg> }) {
  const { host, pathname } = new URL(url)
  const { data: modules, size } = encode(url, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT })

  return (
    <Svg ref={ref} width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={fixedColors.white} />
      <Path d={buildModulePath(modules)} transform={`scale(${WIDTH / size})`} fill={fixedColors.ink} />
      {[host, pathname].map((line, index) => (
        <Text
          key={line}
          x={WIDTH / 2}
          y={WIDTH + 6 + index * LINE_HEIGHT}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={Math.min(MAX_FONT_SIZE, (WIDTH - TEXT_MARGIN) / (line.length * CHARACTER_WIDTH))}
          fill={fixedColors.ink}
        >
          {line}
        </Text>
      ))}
    </Svg>
  )
}

/** Returns the SVG path of a unit square for each dark module. */
function buildModulePath(modules: boolean[][]): string {
  return modules.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('')
}
