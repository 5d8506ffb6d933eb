import { TEST_USER_ID } from '@/testing/accountFixtures'
import { createMessageFixture, createThreadFixture } from '@/testing/chatFixtures'

import { formatThreadPreview } from './threadText'

it.each([
  { author: { id: 'user-2', displayName: 'Priya Nair' }, expected: 'Priya: See you there' },
  { author: { id: TEST_USER_ID, displayName: 'Dana Whitfield' }, expected: 'You: See you there' },
  { author: undefined, expected: 'Former member: See you there' },
])('previews a thread as "$expected"', ({ author, expected }) => {
  const thread = createThreadFixture({ lastMessage: createMessageFixture(1, { author, text: 'See you there' }) })

  expect(formatThreadPreview(thread, TEST_USER_ID)).toBe(expected)
})
