import { StyleSheet, View } from 'react-native'

import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'
import { radii } from '@/constants/layout'

import { getInitials } from './initials'
import { RemoteImage } from './RemoteImage'
import { Text } from './Text'

interface AvatarProps {
  name: string
  /** Selects the background color. */
  id?: string
  photoUrl?: string | null
  size?: number
  maxInitials?: number
}

/** A decorative photo or initials, for use beside the visible name. */
export function Avatar({ name, id = name, photoUrl, size = 40, maxInitials }: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getIdentityColors(id).fill }]}
    >
      <Text
        variant="button"
        allowFontScaling={false}
        style={{ color: fixedColors.white, fontSize: size * 0.38, lineHeight: size * 0.54 }}
      >
        {getInitials(name, maxInitials)}
      </Text>
      {photoUrl && <RemoteImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
})
