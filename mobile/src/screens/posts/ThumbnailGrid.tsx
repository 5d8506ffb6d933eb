import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { RemoteImage } from '@/components/RemoteImage'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { fixedColors } from '@/constants/colors'
import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

type Photo = Schemas['Attachment']

const MAX_TILE_COUNT = 4
const TILE_GAP = 3
const GRID_ASPECT_RATIO = 4 / 3
const MIN_ASPECT_RATIO = 0.85
const MAX_ASPECT_RATIO = 2

/** The photo indexes in each column, by the number of tiles. */
const columnLayouts: Record<number, number[][]> = {
  1: [[0]],
  2: [[0], [1]],
  3: [[0], [1, 2]],
  4: [
    [0, 2],
    [1, 3],
  ],
}

/**
 * Up to four of the post's thumbnails, as the first child of a Card, whose padding they cover. The last one counts the
 * remaining photos, and each opens the viewer.
 */
export function ThumbnailGrid({ post }: { post: Schemas['Post'] }) {
  const styles = useStyles()
  const photos = post.attachments.filter((attachment) => attachment.kind === 'photo')
  const columns = columnLayouts[Math.min(photos.length, MAX_TILE_COUNT)]

  if (!columns) return null
  return (
    <View style={styles.frame}>
      <View style={[styles.grid, { aspectRatio: getAspectRatio(photos) }]}>
        {columns.map((indexes) => (
          <View key={indexes[0]} style={styles.column}>
            {indexes.map((index) => (
              <ThumbnailButton key={index} photos={photos} index={index} />
            ))}
          </View>
        ))}
      </View>
    </View>
  )
}

function ThumbnailButton({ photos, index }: { photos: Photo[]; index: number }) {
  const { t } = useTranslation('posts')
  const styles = useStyles()
  const navigation = useNavigation()
  const thumbnailUrl = photos[index]?.thumbnailUrl
  const remainingCount = index === MAX_TILE_COUNT - 1 ? photos.length - MAX_TILE_COUNT : 0

  return (
    <Touchable
      aria-label={t('photoLabel', { number: index + 1, total: photos.length })}
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
      style={styles.tile}
    >
      {!!thumbnailUrl && <RemoteImage url={thumbnailUrl} style={StyleSheet.absoluteFill} />}
      {remainingCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Text variant="title" style={styles.overlayText}>{`+${remainingCount}`}</Text>
        </View>
      )}
    </Touchable>
  )
}

/** A single photo keeps its own shape, within limits that stop it from filling the screen. */
function getAspectRatio([photo, ...otherPhotos]: Photo[]): number {
  if (otherPhotos.length > 0 || !photo?.width || !photo.height) return GRID_ASPECT_RATIO
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photo.width / photo.height))
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', gap: TILE_GAP },
  frame: {
    margin: -spacing.lg,
    marginBottom: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  column: { flex: 1, gap: TILE_GAP },
  tile: { flex: 1, backgroundColor: colors.muted },
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: fixedColors.blackOverlay },
  overlayText: { color: fixedColors.white },
}))
