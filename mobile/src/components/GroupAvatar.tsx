import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'

import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'

import { getInitials } from './initials'
import { RemoteImage } from './RemoteImage'
import { Text } from './Text'

export interface GroupIdentity {
  id: string
  name: string
  photoUrl?: string | null
}

interface GroupAvatarProps {
  group: GroupIdentity
  size?: number
}

export function GroupAvatar({ group, size = 52 }: GroupAvatarProps) {
  return (
    <LinearGradient
      aria-hidden
      colors={getIdentityColors(group.id).gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.avatar, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color: fixedColors.white, fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(group.name)}
      </Text>
      {group.photoUrl && <RemoteImage url={group.photoUrl} style={StyleSheet.absoluteFill} />}
    </LinearGradient>
  )
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } })
