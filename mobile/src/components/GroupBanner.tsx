import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'
import { radii, spacing } from '@/constants/layout'

import { BannerArt } from './BannerArt'
import type { GroupIdentity } from './GroupAvatar'
import { Icon } from './Icon'
import { RemoteImage } from './RemoteImage'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A longer name is set in the smaller heading size. */
const MAX_TITLE_LENGTH = 30

interface GroupBannerProps {
  group: GroupIdentity & { description?: string; householdCount?: number }
  /** Makes the banner a button with a pencil icon. */
  onEdit?: () => void
}

/** The group's name over its photo, or over a gradient derived from its id. */
export function GroupBanner({ group, onEdit }: GroupBannerProps) {
  const { t } = useTranslation()
  const householdCount = group.householdCount ? t('householdCount', { count: group.householdCount }) : undefined
  const subtitle = [householdCount, group.description].filter(Boolean).join(' · ')

  return (
    <LinearGradient
      colors={getIdentityColors(group.id).gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.banner, !!group.photoUrl && styles.photoBanner]}
    >
      {group.photoUrl ? <BannerPhoto url={group.photoUrl} /> : <BannerArt name="group" />}
      <View style={[styles.caption, !!group.photoUrl && styles.photoCaption]}>
        <Text
          variant={group.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          style={[styles.text, onEdit && styles.editableTitle]}
        >
          {group.name}
        </Text>
        {subtitle !== '' && (
          <Text variant="secondary" numberOfLines={2} style={styles.text}>
            {subtitle}
          </Text>
        )}
      </View>
      {onEdit && (
        <Touchable aria-label={t('editGroup')} onPress={onEdit} style={StyleSheet.absoluteFill}>
          <View style={[styles.editIcon, !!group.photoUrl && styles.photoEditIcon]}>
            <Icon name="edit-2" size={16} style={styles.text} />
          </View>
        </Touchable>
      )}
    </LinearGradient>
  )
}

function BannerPhoto({ url }: { url: string }) {
  return (
    <>
      <RemoteImage url={url} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={[fixedColors.transparentBlack, fixedColors.blackOverlay]} style={styles.photoFade} />
    </>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 104,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  photoBanner: { minHeight: 164 },
  photoFade: { height: 56 },
  caption: { padding: spacing.lg },
  // The scrim covers the whole caption, so that white text is legible on any photo and at any text size.
  photoCaption: { paddingTop: 0, backgroundColor: fixedColors.blackOverlay },
  text: { color: fixedColors.white },
  editableTitle: { marginRight: spacing.xxl },
  editIcon: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.whiteOverlay,
  },
  photoEditIcon: { backgroundColor: fixedColors.blackOverlay },
})
