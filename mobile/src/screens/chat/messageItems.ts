import dayjs from 'dayjs'

import type { Schemas } from '@/api/types'
import type { MessageWrite } from '@/offline/queuedWrite'

/** A run is consecutive messages of one author on one day, each within this interval of the previous one. */
const MAX_RUN_INTERVAL_MS = 10 * 60_000

export type DisplayedMessage = Omit<Schemas['Message'], 'sequence'>

/** The props of one row. An unchanged row has shallowly equal props, so it does not render again. */
export interface MessageItem {
  message: DisplayedMessage
  isOwn: boolean
  isQueued: boolean
  isFirstOfDay: boolean
  isFirstOfRun: boolean
  isLastOfRun: boolean
}

type Entry = Pick<MessageItem, 'message' | 'isOwn' | 'isQueued'>

/** Lists the rows newest first. `messages` is newest first, and `writes` is oldest first. */
export function listMessageItems(
  messages: Schemas['Message'][],
  writes: MessageWrite[],
  userId: string | undefined
): MessageItem[] {
  // The realtime event of a queued message can arrive before its response.
  const unconfirmedWrites = writes.filter((write) => !messages.some(({ id }) => id === write.messageId))
  const entries: Entry[] = [
    ...unconfirmedWrites.map(createQueuedEntry).reverse(),
    ...messages.map((message) => ({ message, isOwn: message.author?.id === userId, isQueued: false })),
  ]
  const items: MessageItem[] = []
  for (const [index, entry] of entries.entries()) {
    const previous = entries[index + 1]
    const isFirstOfDay = !previous || dayjs(entry.message.createdAt).isAfter(previous.message.createdAt, 'day')
    const isFirstOfRun = isFirstOfDay || !continuesRun(previous, entry)
    items.push({ ...entry, isFirstOfDay, isFirstOfRun, isLastOfRun: items.at(-1)?.isFirstOfRun ?? true })
  }
  return items
}

function createQueuedEntry({ messageId, threadId, text, createdAt }: MessageWrite): Entry {
  return { message: { id: messageId, threadId, text, createdAt }, isOwn: true, isQueued: true }
}

function continuesRun(previous: Entry, entry: Entry): boolean {
  const hasSameAuthor = previous.isOwn
    ? entry.isOwn
    : !entry.isOwn && previous.message.author?.id === entry.message.author?.id
  const intervalMs = Date.parse(entry.message.createdAt) - Date.parse(previous.message.createdAt)
  return hasSameAuthor && intervalMs <= MAX_RUN_INTERVAL_MS
}
