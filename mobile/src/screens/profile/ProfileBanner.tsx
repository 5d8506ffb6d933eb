import { useNavigation } from '@react-navigation/native'
import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { BannerArt } from '@/components/BannerArt'
import { Icon } from '@/components/Icon'
import { PersonAvatar } from '@/components/PersonAvatar'
import { Skeleton, SkeletonScreen } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'
import { minTargetSize, radii, spacing } from '@/constants/layout'
import { formatEmail } from '@/i18n/email'
import { formatPhone } from '@/i18n/phone'

const MIN_HEIGHT = 160

/** The user's photo, name and sign-in address, over the color of their avatar. */
export function ProfileBanner({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation('profile')
  const navigation = useNavigation()

  return (
    <LinearGradient
      colors={getIdentityColors(user.id).gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.banner}
    >
      <BannerArt name="group" />
      <View style={styles.topRow}>
        <View style={styles.avatarRing}>
          <PersonAvatar person={user} size={60} />
        </View>
        <Touchable aria-label={t('edit')} onPress={() => navigation.navigate('EditProfile')} style={styles.editButton}>
          <Icon name="edit-2" size={18} style={styles.text} />
        </Touchable>
      </View>
      <View>
        <Text variant="heading" role="heading" style={styles.text}>
          {user.displayName}
        </Text>
        <Text variant="secondary" style={styles.text}>
          {user.email ? formatEmail(user.email) : formatPhone(user.phone ?? '')}
        </Text>
      </View>
    </LinearGradient>
  )
}

export function ProfileBannerSkeleton() {
  return (
    <SkeletonScreen style={styles.skeleton}>
      <Skeleton height={MIN_HEIGHT} radius={radii.card} />
    </SkeletonScreen>
  )
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_HEIGHT, gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  topRow: { flexDirection: 'row', justifyContent: 'space-between' },
  avatarRing: { borderWidth: 3, borderColor: fixedColors.white, borderRadius: radii.pill },
  editButton: {
    width: minTargetSize,
    height: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.whiteOverlay,
  },
  text: { color: fixedColors.white },
  skeleton: { flexShrink: 0, padding: 0 },
})
