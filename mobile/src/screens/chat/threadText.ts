import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import { getAuthorName } from '@/screens/posts/postText'

export function getThreadTitle(thread: Schemas['Thread']): string {
  return thread.isGroupWide ? i18n.t('chat:everyone') : thread.title
}

/** "Priya: See you there", on one line. A full name could fill the preview. */
export function formatThreadPreview({ lastMessage }: Schemas['Thread'], userId: string | undefined): string {
  if (!lastMessage) return i18n.t('chat:noMessages')
  const { author } = lastMessage
  const name = author?.id === userId ? i18n.t('you') : (author?.displayName.split(/\s/)[0] ?? getAuthorName(author))
  return `${name}: ${lastMessage.text.replace(/\s+/g, ' ')}`
}
