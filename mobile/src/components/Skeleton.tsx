import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { radii, screenMargin, spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Card } from './Card'

const PULSE_DURATION_MS = 800

interface SkeletonProps {
  width?: DimensionValue
  height?: number
  radius?: number
}

/** One block of a loading placeholder. */
export function Skeleton({ width = '100%', height = 14, radius = radii.pill }: SkeletonProps) {
  const colors = useColors()

  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.muted }} />
}

/** The padded root of a loading placeholder: it pulses its blocks and is announced as "Loading". */
export function SkeletonScreen({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true))
  }, [isMotionReduced, opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.screen, animatedStyle, style]}
    >
      {children}
    </Animated.View>
  )
}

interface SkeletonCardProps {
  leading?: 'tile' | 'avatar'
  hasButtons?: boolean
}

export function SkeletonRow({ leading = 'tile' }: Pick<SkeletonCardProps, 'leading'>) {
  return (
    <View style={styles.row}>
      <Skeleton width={48} height={48} radius={leading === 'tile' ? radii.tile : radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="60%" height={16} />
        <Skeleton width="85%" height={12} />
      </View>
    </View>
  )
}

export function SkeletonCard({ leading, hasButtons }: SkeletonCardProps) {
  return (
    <Card>
      <SkeletonRow leading={leading} />
      {hasButtons && <Skeleton height={44} />}
    </Card>
  )
}

export function SkeletonList({ count = 4, ...props }: SkeletonCardProps & { count?: number }) {
  return (
    <SkeletonScreen>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonCard key={index} {...props} />
      ))}
    </SkeletonScreen>
  )
}

/** The placeholder of a ListCard. */
export function SkeletonListCard({ count = 4, leading }: Pick<SkeletonCardProps, 'leading'> & { count?: number }) {
  return (
    <SkeletonScreen>
      <Card>
        {Array.from({ length: count }, (_, index) => (
          <SkeletonRow key={index} leading={leading} />
        ))}
      </Card>
    </SkeletonScreen>
  )
}

/** The placeholder of a card of labelled text fields, for use inside a SkeletonScreen. */
export function SkeletonFields({ count = 3 }: { count?: number }) {
  return (
    <Card>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="35%" />
          <Skeleton height={48} radius={radii.input} />
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  screen: { flexShrink: 1, gap: spacing.md, padding: screenMargin, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
})
