import { createPollFixture } from '@/testing/postFixtures'

import { applyVote, toggleOption } from './pollVotes'

describe('toggleOption', () => {
  it('replaces the selection of a single-choice poll', () => {
    expect(toggleOption(createPollFixture(), 'tacos')).toEqual(['tacos'])
  })

  it('extends the selection of a multi-choice poll', () => {
    expect(toggleOption(createPollFixture({ multi: true }), 'tacos')).toEqual(['pizza', 'tacos'])
  })

  it('withdraws a selected option', () => {
    expect(toggleOption(createPollFixture(), 'pizza')).toEqual([])
  })
})

describe('applyVote', () => {
  it('moves a vote without changing the voter count', () => {
    const actual = applyVote(createPollFixture(), ['tacos'])

    expect(actual).toMatchObject({ voterCount: 2, options: [{ voteCount: 0 }, { voteCount: 2 }] })
  })

  it('removes the voter with their last vote', () => {
    expect(applyVote(createPollFixture(), []).voterCount).toBe(1)
  })
})
