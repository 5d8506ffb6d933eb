import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import type { Colors } from '@/constants/colors'
import { useColors } from '@/hooks/useTheme'

/** Each drawing uses a 160 by 128 canvas and inherits a primary stroke and a surface fill. */
const drawings = {
  groups: (colors: Colors) => (
    <>
      <Rect x={42} y={26} width={76} height={76} rx={20} />
      <G stroke="none" fill={colors.primary}>
        <Rect x={56} y={40} width={21} height={21} rx={7} />
        <Rect x={56} y={67} width={21} height={21} rx={7} />
        <Circle cx={93.5} cy={50.5} r={11} fill={colors.highlight} />
      </G>
      <Path d="M93.5 70.5v14M86.5 77.5h14" />
    </>
  ),
  calendar: (colors: Colors) => (
    <>
      <Rect x={40} y={32} width={80} height={70} rx={14} />
      <Path d="M40 52v-6a14 14 0 0 1 14-14h52a14 14 0 0 1 14 14v6z" fill={colors.primary} />
      <Path d="M60 24v10M100 24v10M56 68h8M76 68h8M96 68h8M56 85h8M76 85h8" />
      <Circle cx={100} cy={85} r={8} fill={colors.highlight} stroke="none" />
    </>
  ),
  chat: (colors: Colors) => (
    <>
      <Path d="M48 28h42a14 14 0 0 1 14 14v16a14 14 0 0 1-14 14H58L42 84V70a14 14 0 0 1-8-12V42a14 14 0 0 1 14-14z" />
      <Path d="M50 44h38M50 56h22" />
      <Path
        d="M92 62h24a12 12 0 0 1 12 12v10a12 12 0 0 1-6 10v12l-13-10H92a12 12 0 0 1-12-12V74a12 12 0 0 1 12-12z"
        fill={colors.highlight}
        stroke="none"
      />
      <Path d="M94 79h.1M104 79h.1M114 79h.1" stroke={colors.onHighlight} strokeWidth={5} />
    </>
  ),
  directory: (colors: Colors) => (
    <>
      <Rect x={32} y={32} width={96} height={66} rx={14} />
      <Circle cx={60} cy={56} r={9} fill={colors.highlight} stroke="none" />
      <Path d="M46 83a14 13 0 0 1 28 0z" fill={colors.primary} />
      <Path d="M88 54h26M88 66h26M88 78h14" />
    </>
  ),
  bell: (colors: Colors) => (
    <>
      <Path d="M70 92a10 10 0 0 0 20 0" fill={colors.primary} />
      <Path d="M80 28a25 25 0 0 1 25 25c0 22 9 28 9 33 0 3-2 5-5 5H51c-3 0-5-2-5-5 0-5 9-11 9-33a25 25 0 0 1 25-25z" />
      <Path d="M66 54a14 14 0 0 1 8-13" fill="none" />
      <Circle cx={103} cy={36} r={11} fill={colors.highlight} stroke="none" />
    </>
  ),
  search: (colors: Colors) => (
    <>
      <Path d="M96 80l20 20" strokeWidth={9} />
      <Circle cx={74} cy={58} r={30} />
      <Path d="M56 56a18 18 0 0 1 14-16" fill="none" />
      <Circle cx={81} cy={65} r={9} fill={colors.highlight} stroke="none" />
    </>
  ),
  scan: (colors: Colors) => (
    <>
      <Rect x={54} y={32} width={52} height={64} rx={9} />
      <Path d="M66 47h28M66 79h28M66 87h14" />
      <Path
        d="M40 38v-8a8 8 0 0 1 8-8h8M104 22h8a8 8 0 0 1 8 8v8M120 90v8a8 8 0 0 1-8 8h-8M56 106h-8a8 8 0 0 1-8-8v-8"
        fill="none"
      />
      <Path d="M40 63h80" stroke={colors.highlight} strokeWidth={6} />
    </>
  ),
  error: (colors: Colors) => (
    <>
      <Path d="M54 88a19 19 0 0 1-3-38 28 28 0 0 1 54-3 21 21 0 0 1 2 41z" />
      <Circle cx={80} cy={88} r={17} fill={colors.highlight} stroke="none" />
      <Path d="M80 79v10M80 97v.1" stroke={colors.onHighlight} strokeWidth={4.5} />
    </>
  ),
  waiting: (colors: Colors) => (
    <>
      <Path d="M58 28h44v8c0 14-14 20-14 28s14 14 14 28v8H58v-8c0-14 14-20 14-28S58 50 58 36z" />
      <Path
        d="M68 44h24c-3 6-9 9-12 14-3-5-9-8-12-14zM65 95c1-8 9-12 15-16 6 4 14 8 15 16z"
        fill={colors.highlight}
        stroke="none"
      />
      <Path d="M52 27h56M52 101h56" strokeWidth={6} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>

export type IllustrationName = keyof typeof drawings

export function Illustration({ name, scale = 1 }: { name: IllustrationName; scale?: number }) {
  const colors = useColors()

  return (
    <View aria-hidden>
      <Svg width={160 * scale} height={128 * scale} viewBox="0 0 160 128">
        <Circle cx={80} cy={64} r={62} fill={colors.primaryContainer} />
        <Circle cx={14} cy={30} r={5} fill={colors.primaryContainer} />
        <Circle cx={150} cy={96} r={7} fill={colors.primaryContainer} />
        <Circle cx={146} cy={24} r={3.5} fill={colors.highlight} />
        <G fill={colors.surface} stroke={colors.primary} strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          {drawings[name](colors)}
        </G>
      </Svg>
    </View>
  )
}
