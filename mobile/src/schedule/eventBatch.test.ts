import { buildEventBatch } from './eventBatch'

const INPUT = { title: 'Game', type: 'game', start: '2027-03-06T09:00:00-05:00', timeZone: 'America/New_York' } as const

describe('buildEventBatch', () => {
  it('holds each distinct list of invitees once', () => {
    const inviteeLists = [['a', 'b'], undefined, ['c'], ['a', 'b']]

    const batch = buildEventBatch(inviteeLists.map((invitedHouseholdIds) => ({ ...INPUT, invitedHouseholdIds })))

    expect(batch).toEqual({
      items: [INPUT, INPUT, INPUT, INPUT],
      sharedInvitees: [
        { invitedHouseholdIds: ['a', 'b'], itemIndexes: [0, 3] },
        { invitedHouseholdIds: ['c'], itemIndexes: [2] },
      ],
    })
  })
})
