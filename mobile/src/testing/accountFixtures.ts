import type { Schemas } from '@/api/types'

export const TEST_USER_ID = 'user-1'
export const TEST_GROUP_ID = 'group-1'

export function createUserFixture(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    id: TEST_USER_ID,
    displayName: 'Dana Whitfield',
    email: 'dana@example.com',
    reminderLeadMin: 60,
    timeZone: 'America/New_York',
    language: 'en',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  }
}

export function createGroupFixture(overrides: Partial<Schemas['Group']> = {}): Schemas['Group'] {
  return {
    id: TEST_GROUP_ID,
    name: 'U10 Hornets',
    description: '',
    privacy: 'inviteOnly',
    role: 'member',
    status: 'active',
    householdId: 'household-1',
    isHouseholdComplete: true,
    householdCount: 2,
    memberCount: 2,
    adminCount: 1,
    pendingCount: 0,
    unreadCount: 0,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  }
}

export function createServerConfigFixture(overrides: Partial<Schemas['ServerConfig']> = {}): Schemas['ServerConfig'] {
  return {
    isPhoneSignInEnabled: true,
    isPasswordResetEnabled: true,
    isPushEnabled: true,
    isPhotoScanEnabled: true,
    publicUrl: 'https://cubby.example.com',
    supportEmail: 'support@example.com',
    ...overrides,
  }
}
