import type { Schemas } from '@/api/types'

import { TEST_GROUP_ID } from './accountFixtures'

export const TEST_THREAD_ID = 'thread-1'

export function createThreadFixture(overrides: Partial<Schemas['Thread']> = {}): Schemas['Thread'] {
  return {
    id: TEST_THREAD_ID,
    groupId: TEST_GROUP_ID,
    title: 'Saturday carpool',
    isGroupWide: false,
    isMuted: false,
    unreadCount: 0,
    canDelete: false,
    ...overrides,
  }
}

/** The id and the text default to values derived from `sequence`. */
export function createMessageFixture(
  sequence: number,
  overrides: Partial<Schemas['Message']> = {}
): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    threadId: TEST_THREAD_ID,
    sequence,
    author: { id: 'user-2', displayName: 'Lucía García' },
    text: `Message ${sequence}`,
    createdAt: '2027-03-01T15:00:00Z',
    ...overrides,
  }
}
