import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { compactMaxFontScale, minTargetSize, radii, screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'
import { hideSnackbar, useSnackbarStore } from '@/stores/snackbarStore'

import { Text } from './Text'
import { Touchable } from './Touchable'

const MESSAGE_TIMEOUT_MS = 3500
const UNDO_TIMEOUT_MS = 7000
/** Clears the tab bar and a form's submit button. */
const BOTTOM_OFFSET = 84

/** Displays the message of `showSnackbar`. The app mounts it once, above the navigator. */
export function SnackbarHost() {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const snackbar = useSnackbarStore((state) => state.snackbar)

  useEffect(() => {
    if (!snackbar) return
    AccessibilityInfo.announceForAccessibility(snackbar.message)
    const timer = setTimeout(hideSnackbar, snackbar.onUndo ? UNDO_TIMEOUT_MS : MESSAGE_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [snackbar])

  function handleUndo() {
    hideSnackbar()
    snackbar?.onUndo?.()
  }

  if (!snackbar) return null
  return (
    <KeyboardStickyView
      role="status"
      offset={{ opened: insets.bottom }}
      style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Text variant="secondary" color="inverseText" maxFontSizeMultiplier={compactMaxFontScale} style={styles.message}>
        {snackbar.message}
      </Text>
      {snackbar.onUndo && (
        <Touchable onPress={handleUndo} style={styles.undo}>
          <Text variant="button" color="inversePrimary" maxFontSizeMultiplier={compactMaxFontScale}>
            {t('undo')}
          </Text>
        </Touchable>
      )}
    </KeyboardStickyView>
  )
}

const useStyles = createStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: screenMargin,
    right: screenMargin,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.floatingShadow}`,
  },
  message: { flex: 1, paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: 14 },
  undo: { minHeight: minTargetSize, justifyContent: 'center', paddingHorizontal: spacing.lg },
}))
