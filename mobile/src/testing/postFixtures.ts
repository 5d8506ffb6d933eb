import type { Schemas } from '@/api/types'

import { TEST_GROUP_ID } from './accountFixtures'
import { fakeApi } from './fakeApi'

const author = { id: 'user-2', displayName: 'Lucía García' }

export function createPostFixture(overrides: Partial<Schemas['Post']> = {}): Schemas['Post'] {
  return {
    id: 'post-1',
    groupId: TEST_GROUP_ID,
    author,
    text: 'Gold jerseys for home games',
    pinned: false,
    attachments: [],
    commentCount: 0,
    createdAt: '2027-03-04T09:00:00-05:00',
    canEdit: false,
    canDelete: false,
    ...overrides,
  }
}

/** "Pizza" has the user's vote, and "Tacos" another member's. */
export function createPollFixture(overrides: Partial<Schemas['Poll']> = {}): Schemas['Poll'] {
  return {
    id: 'poll-1',
    multi: false,
    voterCount: 2,
    options: [
      { id: 'pizza', label: 'Pizza', voteCount: 1, isSelected: true },
      { id: 'tacos', label: 'Tacos', voteCount: 1, isSelected: false },
    ],
    ...overrides,
  }
}

export function createPhotoFixture(id: string): Schemas['Attachment'] {
  const url = `/uploads/${id}`
  return { id, kind: 'photo', uploadId: id, url, thumbnailUrl: `${url}/thumbnail`, name: `${id}.jpg`, sizeBytes: 1000 }
}

export function createCommentFixture(overrides: Partial<Schemas['Comment']> = {}): Schemas['Comment'] {
  const createdAt = '2027-03-04T10:00:00-05:00'
  return { id: 'comment-1', postId: 'post-1', author, text: 'Thanks!', createdAt, canDelete: false, ...overrides }
}

export function respondWithFeed(items: Schemas['FeedItem'][], hasMoreUpcoming = false): void {
  fakeApi.respond('get', '/groups/{groupId}/feed', { items, hasMoreUpcoming })
}
