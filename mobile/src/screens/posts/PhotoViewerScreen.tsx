import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'

import type { Schemas } from '@/api/types'
import { Icon, type IconName } from '@/components/Icon'
import { RemoteImage } from '@/components/RemoteImage'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { fixedColors } from '@/constants/colors'
import { compactMaxFontScale, minTargetSize, radii, spacing } from '@/constants/layout'
import type { RootScreenProps } from '@/navigation/types'

import { useDownloadAttachment } from './useDownloadAttachment'

const MAX_ZOOM_SCALE = 5

/** Swipes between photos, zooms with a pinch or a double tap, and closes on a downward swipe. */
export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['posts', 'common'])
  const insets = useSafeAreaInsets()
  const { photos, initialIndex } = route.params
  const [activeIndex, setActiveIndex] = useState(initialIndex)
  const download = useDownloadAttachment()
  const activePhoto = photos[activeIndex]
  const getLabel = (index: number) => t('photoLabel', { number: index + 1, total: photos.length })

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Gallery
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={(photo, index) => <FittedPhoto photo={photo} label={getLabel(index)} />}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={3}
        gap={spacing.lg}
        onIndexChange={setActiveIndex}
        onSwipe={(direction) => direction === 'down' && navigation.goBack()}
      />
      <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
        <ToolbarButton icon="x" label={t('common:close')} onPress={navigation.goBack} />
        {photos.length > 1 && (
          <Text variant="button" aria-live="polite" maxFontSizeMultiplier={compactMaxFontScale} style={styles.counter}>
            {t('viewer.position', { number: activeIndex + 1, total: photos.length })}
          </Text>
        )}
        <ToolbarButton
          icon="share"
          label={t('viewer.share')}
          isLoading={download.isPending}
          onPress={() => activePhoto && download.mutate(activePhoto)}
        />
      </View>
    </View>
  )
}

/** The thumbnail is usually cached, so it shows while the full photo loads, and offline. */
function FittedPhoto({ photo, label }: { photo: Schemas['Attachment']; label: string }) {
  const { width, height } = useWindowDimensions()
  const size = fitContainer((photo.width ?? width) / (photo.height ?? height), { width, height })

  return (
    <View style={size}>
      {!!photo.thumbnailUrl && <RemoteImage url={photo.thumbnailUrl} style={StyleSheet.absoluteFill} />}
      <RemoteImage url={photo.url} alt={label} allowDownscaling={false} style={StyleSheet.absoluteFill} />
    </View>
  )
}

interface ToolbarButtonProps {
  icon: IconName
  label: string
  isLoading?: boolean
  onPress: () => void
}

function ToolbarButton({ icon, label, isLoading = false, onPress }: ToolbarButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={fixedColors.white} />
      ) : (
        <Icon name={icon} size={22} style={styles.icon} />
      )}
    </Touchable>
  )
}

const overlay = { borderRadius: radii.pill, backgroundColor: fixedColors.blackOverlay }

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  counter: { ...overlay, paddingHorizontal: spacing.md, paddingVertical: 6, color: fixedColors.white },
  button: { ...overlay, width: minTargetSize, height: minTargetSize, alignItems: 'center', justifyContent: 'center' },
  icon: { color: fixedColors.white },
})
