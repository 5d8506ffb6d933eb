import type { Schemas } from '@/api/types'

import { createGroupFixture, TEST_GROUP_ID } from './accountFixtures'
import { fakeApi } from './fakeApi'

export function createHouseholdFixture(overrides: Partial<Schemas['Household']> = {}): Schemas['Household'] {
  return {
    id: 'household-2',
    name: 'García family',
    adults: [{ id: 'user-2', displayName: 'Lucía García' }],
    hasAdmin: false,
    children: [{ id: 'child-1', name: 'Mateo' }],
    shareChildren: true,
    sharePhone: false,
    shareEmail: false,
    ...overrides,
  }
}

export function createMemberFixture(overrides: Partial<Schemas['Member']> = {}): Schemas['Member'] {
  return {
    user: { id: 'user-2', displayName: 'Lucía García' },
    householdId: 'household-2',
    householdName: 'García family',
    role: 'member',
    status: 'active',
    joinedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  }
}

export function createInviteFixture(overrides: Partial<Schemas['Invite']> = {}): Schemas['Invite'] {
  return { groupId: TEST_GROUP_ID, groupName: 'U10 Hornets', description: '', requiresApproval: false, ...overrides }
}

/** Makes the user's group list contain one group. */
export function respondWithGroup(overrides: Partial<Schemas['Group']> = {}): void {
  fakeApi.respond('get', '/groups', { items: [createGroupFixture(overrides)] })
}
