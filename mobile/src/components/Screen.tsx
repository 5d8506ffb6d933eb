import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

/** The unpadded root of a screen that contains its own list. */
export function Screen({ style, ...props }: ViewProps) {
  const styles = useStyles()

  return <View style={[styles.screen, style]} {...props} />
}

/** Returns the padding of scrolling content: the screen margin, plus the home indicator when no tab bar covers it. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets()
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined

  return { padding: screenMargin, paddingBottom: spacing.xl + (hasTabBar ? 0 : insets.bottom) }
}

/** A scrolling screen with the screen margin and a gap between its children. */
export function ScrollScreen({ contentContainerStyle, ...props }: ScrollViewProps) {
  const styles = useStyles()
  const contentPadding = useContentPadding()

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...props}
    />
  )
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={separatorStyles.separator} />
}

const separatorStyles = StyleSheet.create({ separator: { height: spacing.md } })

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md },
}))
