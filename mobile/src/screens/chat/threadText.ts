import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import { getAuthorName } from '@/screens/posts/postText'

export function getThreadTitle(thread: Schemas['Thread']): string {
  return thread.isGroupWide ? i18n.t('chat:everyone') : thread.title
}

/** "Priya Nair: See you there", on one line. */
export function formatThreadPreview({ lastMessage }: Schemas['Thread'], userId: string | undefined): string {
  if (!lastMessage) return i18n.t('chat:noMessages')
  const name = lastMessage.author?.id === userId ? i18n.t('you') : getAuthorName(lastMessage.author)
  return `${name}: ${lastMessage.text.replace(/\s+/g, ' ')}`
}
