import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import type { ScanSource } from '@/api/scans'
import { Button } from '@/components/Button'
import { Illustration } from '@/components/Illustration'
import { ProgressBar } from '@/components/ProgressBar'
import { RemoteImage } from '@/components/RemoteImage'
import { ScrollScreen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { createStyles, useColors } from '@/hooks/useTheme'

const PREVIEW_HEIGHT = 320
const SWEEP_DURATION_MS = 1600

interface ScanProgressProps {
  source: ScanSource
  uploadFraction: number
  onStop: () => void
}

/** A progress bar during the upload, and a spinner while the server reads. */
export function ScanProgress({ source, uploadFraction, onStop }: ScanProgressProps) {
  const { t } = useTranslation('scan')
  const colors = useColors()
  const styles = useStyles()
  const isUploading = source.kind !== 'text' && uploadFraction < 1
  const title = t(isUploading ? 'progress.uploading' : `progress.reading.${source.kind}`)

  return (
    <ScrollScreen contentContainerStyle={styles.screen}>
      {source.kind === 'photo' ? <PhotoPreview uri={source.file.uri} /> : <Illustration name="scan" />}
      <View style={styles.status}>
        <Text variant="heading" role="heading" aria-live="polite" isCentered>
          {title}
        </Text>
        <Text variant="secondary" isCentered numberOfLines={3}>
          {source.kind === 'file' ? source.file.name : t('progress.hint')}
        </Text>
        <View style={styles.indicator}>
          {isUploading ? (
            <ProgressBar label={title} progress={uploadFraction} />
          ) : (
            <ActivityIndicator aria-label={title} color={colors.primary} />
          )}
        </View>
        <Button label={t('progress.stop')} variant="text" onPress={onStop} />
      </View>
    </ScrollScreen>
  )
}

function PhotoPreview({ uri }: { uri: string }) {
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const lineOffset = useSharedValue(isMotionReduced ? PREVIEW_HEIGHT / 2 : 0)
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: lineOffset.get() }] }))

  useEffect(() => {
    if (isMotionReduced) return
    lineOffset.set(withRepeat(withTiming(PREVIEW_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true))
  }, [isMotionReduced, lineOffset])

  return (
    <View style={styles.preview}>
      <RemoteImage url={uri} style={StyleSheet.absoluteFill} />
      <Animated.View style={[styles.line, lineStyle]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  screen: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  status: { width: '100%', maxWidth: 280, gap: spacing.sm },
  indicator: { height: 36, justifyContent: 'center' },
  preview: {
    width: 240,
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.muted,
    boxShadow: `0 6px 20px ${colors.floatingShadow}`,
  },
  line: { height: 3, backgroundColor: colors.highlight, boxShadow: `0 0 14px 3px ${colors.highlight}` },
}))
