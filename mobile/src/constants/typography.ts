import type { TextStyle } from 'react-native'

/** One family for each weight: Android ignores `fontWeight` for fonts loaded at runtime. */
export const fonts = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
} as const

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fonts.black, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 25 },
  cardTitle: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
