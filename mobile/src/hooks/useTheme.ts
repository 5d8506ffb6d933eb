import { StyleSheet, useColorScheme } from 'react-native'

import { darkColors, lightColors, type Colors } from '@/constants/colors'

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark'
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current theme's sheet. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors))
  const darkStyles = StyleSheet.create(buildStyles(darkColors))

  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles
  }
}
