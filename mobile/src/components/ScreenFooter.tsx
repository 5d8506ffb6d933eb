import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { compactMaxFontScale, screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Text } from './Text'

interface ScreenFooterProps {
  /** One sentence above the buttons. */
  note?: string
  children: ReactNode
}

/** The bar that holds a stack screen's main action below its scrolling content. */
export function ScreenFooter({ note, children }: ScreenFooterProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {!!note && (
        <Text variant="caption" aria-live="polite" isCentered maxFontSizeMultiplier={compactMaxFontScale}>
          {note}
        </Text>
      )}
      {children}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: screenMargin,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}))
