import { StyleSheet, useWindowDimensions, View } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { compactMaxFontScale, defaultMaxFontScale } from '@/constants/layout'
import { typography, type TextVariant } from '@/constants/typography'

import { Icon, type IconName } from './Icon'

interface FirstLineIconProps {
  name: IconName
  size?: number
  color?: ColorName
  /** The variant of the text beside the icon. */
  textVariant: TextVariant
  /** The `maxFontSizeMultiplier` of that text. */
  maxFontScale?: number
}

/** A small icon that is centered on the first line of the text beside it, at any text size. */
export function FirstLineIcon({
  name,
  size = 14,
  color,
  textVariant,
  maxFontScale = defaultMaxFontScale,
}: FirstLineIconProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale)

  return (
    <View style={[styles.line, { height: typography[textVariant].lineHeight * fontScale }]}>
      <Icon name={name} size={Math.round(size * Math.min(fontScale, compactMaxFontScale))} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } })
