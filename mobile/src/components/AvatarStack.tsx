import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { PersonAvatar } from './PersonAvatar'

const MAX_AVATAR_COUNT = 4

/** The overlapping avatars of the first few `people`, on a card. It is decorative, and shows each person once. */
export function AvatarStack({ people }: { people: Schemas['Person'][] }) {
  const styles = useStyles()
  const uniquePeople = [...new Map(people.map((person) => [person.id, person])).values()]

  return (
    <View style={styles.stack}>
      {uniquePeople.slice(0, MAX_AVATAR_COUNT).map((person) => (
        <View key={person.id} style={styles.avatar}>
          <PersonAvatar person={person} size={28} />
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  stack: { flexDirection: 'row', paddingLeft: 3 },
  avatar: { marginLeft: -5, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.pill },
}))
