import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { animationDurationMs, compactMaxFontScale, radii, screenMargin, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { IconButton } from './IconButton'
import { Text } from './Text'

const ENTER_OFFSET = 120
const DISMISS_OFFSET = 80

interface SheetProps {
  title: string
  isVisible: boolean
  onClose: () => void
  children: ReactNode
  /** Stays visible below the scrolling content. */
  footer?: ReactNode
  /** Set it when `children` is a virtualized list, which does its own scrolling. */
  hasList?: boolean
}

/** A bottom sheet. It closes on its button, the backdrop, a downward drag of its header and Android's back button. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <Modal
      aria-label={props.title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} onPress={props.onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

function SheetPanel({ title, onClose, children, footer, hasList }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigation = use(NavigationContext)
  const offset = useSharedValue(ENTER_OFFSET)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withTiming(0, { duration: animationDurationMs }))
  }, [offset])

  // A modal stays above a screen that a push or a link opens.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose])

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_OFFSET) onClose()
      else offset.set(withTiming(0, { duration: animationDurationMs }))
    })

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={compactMaxFontScale} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {hasList ? (
        <View style={[styles.content, styles.list]}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  )
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  container: { maxHeight: '90%' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: screenMargin, padding: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.xs, paddingHorizontal: screenMargin, paddingVertical: spacing.xs },
  list: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: screenMargin, paddingTop: spacing.md },
}))
