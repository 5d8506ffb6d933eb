import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { HeaderButton } from '@/components/HeaderButton'
import { Icon } from '@/components/Icon'
import { RemoteImage } from '@/components/RemoteImage'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'
import { useScanReviewStore } from '@/stores/scanReviewStore'

/** The scanned photo. A press opens it in full screen. */
export function PhotoThumbnail({ photo }: { photo: Schemas['Upload'] }) {
  const { t } = useTranslation('scan')
  const styles = useStyles()
  const openPhoto = useOpenPhoto()

  return (
    <Touchable aria-label={t('review.viewPhoto')} onPress={() => openPhoto(photo)} style={styles.thumbnail}>
      <RemoteImage url={photo.thumbnailUrl ?? photo.url} style={StyleSheet.absoluteFill} />
      <View style={styles.badge}>
        <Icon name="maximize-2" size={11} color="onPrimary" />
      </View>
    </Touchable>
  )
}

/** Keeps the photo one press away after the thumbnail has scrolled out of view. */
export function PhotoHeaderButton() {
  const { t } = useTranslation('scan')
  const photo = useScanReviewStore((state) => state.photo)
  const openPhoto = useOpenPhoto()

  return photo ? <HeaderButton label={t('review.photo')} icon="image" onPress={() => openPhoto(photo)} /> : null
}

function useOpenPhoto(): (photo: Schemas['Upload']) => void {
  const navigation = useNavigation()

  return (photo) => navigation.navigate('PhotoViewer', { photos: [photo], initialIndex: 0 })
}

const useStyles = createStyles((colors) => ({
  thumbnail: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    width: 52,
    height: 64,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.muted,
  },
  badge: { margin: 2, padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primary },
}))
