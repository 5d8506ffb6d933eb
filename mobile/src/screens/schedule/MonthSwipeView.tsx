import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { animationDurationMs } from '@/constants/layout'

/** A drag that first moves this far horizontally is a swipe, and one that first does so vertically is a scroll. */
const ACTIVATION_OFFSET = 16
const SWIPE_OFFSET = 56

interface MonthSwipeViewProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (monthCount: number) => void
  children: ReactNode
}

/** Moves `children` with a horizontal drag. After a swipe they enter again from the opposite side. */
export function MonthSwipeView({ onSwipe, children }: MonthSwipeViewProps) {
  const offset = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  const swipeGesture = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_OFFSET) {
        const monthCount = -Math.sign(translationX)
        onSwipe(monthCount)
        offset.set(monthCount * SWIPE_OFFSET)
      }
      offset.set(withTiming(0, { duration: animationDurationMs }))
    })

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } })
