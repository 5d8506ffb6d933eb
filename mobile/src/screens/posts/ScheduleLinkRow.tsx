import type { ReactNode } from 'react'

import type { Schemas } from '@/api/types'

import { AttachmentRow } from './AttachmentRow'
import { formatLinkTime } from './postText'

interface ScheduleLinkRowProps {
  link: Schemas['PostLink']
  trailing: ReactNode
  onPress?: () => void
}

/** The event or sign-up that a post is about. */
export function ScheduleLinkRow({ link, ...props }: ScheduleLinkRowProps) {
  return (
    <AttachmentRow
      icon={link.eventId ? 'calendar' : 'clipboard'}
      tone={link.eventId ? 'primary' : 'warning'}
      title={link.title}
      subtitle={formatLinkTime(link)}
      {...props}
    />
  )
}
