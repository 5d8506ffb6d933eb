import type { Schemas } from '@/api/types'

import { Avatar } from './Avatar'

export function PersonAvatar({ person, size }: { person: Schemas['Person']; size?: number }) {
  return <Avatar id={person.id} name={person.displayName} photoUrl={person.photoUrl} size={size} />
}
