import type { Ref } from 'react'
import QRCode from 'react-native-qrcode-svg'
import Svg, { Rect, Text } from 'react-native-svg'

import { fixedColors } from '@/constants/colors'
import { fonts } from '@/constants/typography'

const WIDTH = 224
const HEIGHT = 260
const QUIET_ZONE = 20
const LINE_HEIGHT = 15
const MAX_FONT_SIZE = 12
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62

/** The QR code of `url` above the link in words. Both are one SVG, so the image that `ref` exports contains both. */
export function InviteQrCode({ url, ref }: { url: string; ref: Ref<Svg> }) {
  const { host, pathname } = new URL(url)

  return (
    <Svg ref={ref} width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} fill={fixedColors.white} />
      <QRCode
        value={url}
        size={WIDTH}
        quietZone={QUIET_ZONE}
        color={fixedColors.ink}
        backgroundColor={fixedColors.white}
      />
      {[host, pathname].map((line, index) => (
        <Text
          key={line}
          x={WIDTH / 2}
          y={WIDTH + 6 + index * LINE_HEIGHT}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={Math.min(MAX_FONT_SIZE, (WIDTH - QUIET_ZONE) / (line.length * CHARACTER_WIDTH))}
          fill={fixedColors.ink}
        >
          {line}
        </Text>
      ))}
    </Svg>
  )
}
