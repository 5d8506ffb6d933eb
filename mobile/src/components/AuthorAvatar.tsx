import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { PersonAvatar } from './PersonAvatar'

/** The author's avatar, or a neutral one for a deleted account. */
export function AuthorAvatar({ author, size }: { author: Schemas['Person'] | undefined; size: number }) {
  const styles = useStyles()

  if (author) return <PersonAvatar person={author} size={size} />
  return (
    <View style={[styles.placeholder, { width: size, height: size }]}>
      <Icon name="user" size={size / 2} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
}))
