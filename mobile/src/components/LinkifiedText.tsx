import { tokenize } from 'linkifyjs'
import { Text as NativeText, StyleSheet } from 'react-native'

import type { ColorName } from '@/constants/colors'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useColors } from '@/hooks/useTheme'

import { Text, type TextProps } from './Text'

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i

interface LinkifiedTextProps extends Omit<TextProps, 'children'> {
  text: string
  linkColor?: ColorName
  /** A link captures its touches, so a long press on it does not reach an enclosing Pressable. */
  onLinkLongPress?: () => void
}

/** User text in which web addresses and email addresses are tappable. Other URL schemes remain plain text. */
export function LinkifiedText({ text, linkColor = 'primary', onLinkLongPress, ...props }: LinkifiedTextProps) {
  const colors = useColors()
  const { openUrl } = useDeviceServices()

  return (
    <Text {...props}>
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https')
        if (!token.isLink || !ALLOWED_URL_PATTERN.test(url)) return token.toString()
        return (
          <NativeText
            key={index}
            role="link"
            onPress={() => void openUrl(url)}
            onLongPress={onLinkLongPress}
            style={[styles.link, { color: colors[linkColor] }]}
          >
            {token.toString()}
          </NativeText>
        )
      })}
    </Text>
  )
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })
