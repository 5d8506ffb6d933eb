import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { Theme } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { darkColors, lightColors, type Colors } from '@/constants/colors'
import { fonts } from '@/constants/typography'
import { useColors, useIsDarkTheme } from '@/hooks/useTheme'

const TAB_BAR_HEIGHT = 62

function createNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.headingText,
      border: colors.outline,
      notification: colors.highlight,
    },
    fonts: {
      regular: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
      medium: { fontFamily: fonts.bold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.extraBold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.black, fontWeight: 'normal' },
    },
  }
}

const lightTheme = createNavigationTheme(lightColors, false)
const darkTheme = createNavigationTheme(darkColors, true)

export function useNavigationTheme(): Theme {
  return useIsDarkTheme() ? darkTheme : lightTheme
}

/** The `screenOptions` of a native stack navigator. */
export function getStackScreenOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
  return {
    headerTintColor: theme.colors.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.extraBold, fontSize: 17, color: theme.colors.text },
    headerBackButtonDisplayMode: 'minimal',
  }
}

/** The `screenOptions` of the bottom tab navigator. */
export function useTabScreenOptions(): BottomTabNavigationOptions {
  const colors = useColors()
  const insets = useSafeAreaInsets()

  return {
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fonts.bold,
      fontSize: 11,
      lineHeight: 15,
      marginTop: 3,
      marginHorizontal: -4,
      maxWidth: 96,
    },
    tabBarBadgeStyle: { fontFamily: fonts.extraBold, fontSize: 11, color: colors.onHighlight },
  }
}
