import { randomUUID } from 'node:crypto'

import createClient, { type Client } from 'openapi-fetch'

import type { components, paths } from '../../mobile/src/api/schema.gen'
import { testTimeZone } from './environment'

export type Schemas = components['schemas']
export type TestUser = Schemas['User'] & { email: string; token: string; api: Client<paths> }

export const TEST_PASSWORD = 'correct horse battery'

/** Resolves to the body of a successful response, and otherwise rejects with the server's error. */
export async function unwrapResponse<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>
): Promise<Data> {
  const { data, error, response } = await request
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`)
  return data as Data
}

export function createUniqueEmail(): string {
  return `parent-${randomUUID().slice(0, 8)}@example.com`
}

/** Returns the RFC 3339 time that is `minuteCount` minutes from now, on a whole minute. */
export function getTimeFromNow(minuteCount: number): string {
  return new Date((Math.floor(Date.now() / 60_000) + minuteCount) * 60_000).toISOString()
}

/** Arranges data through the API of a dev server, and reads what its fakes recorded. */
export class Backend {
  private readonly anonymousApi: Client<paths>

  constructor(readonly url: string) {
    this.anonymousApi = createClient<paths>({ baseUrl: url })
  }

  async createUser(displayName = 'Dana Whitfield', email = createUniqueEmail()): Promise<TestUser> {
    const body = { displayName, email, password: TEST_PASSWORD, timeZone: testTimeZone }
    return this.createTestUser(email, await unwrapResponse(this.anonymousApi.POST('/auth/signup', { body })))
  }

  async logIn(email: string, password: string): Promise<TestUser> {
    const session = await unwrapResponse(this.anonymousApi.POST('/auth/login', { body: { email, password } }))
    return this.createTestUser(email, session)
  }

  createGroup(admin: TestUser, input: Partial<Schemas['GroupInput']> = {}): Promise<Schemas['Group']> {
    return unwrapResponse(admin.api.POST('/groups', { body: { name: 'U10 Hornets', ...input } }))
  }

  /** `group` must be the admin's view, which has the invite code. */
  joinGroup(
    user: TestUser,
    group: Schemas['Group'],
    household: Partial<Schemas['HouseholdInput']> = {}
  ): Promise<Schemas['Group']> {
    const name = `${user.displayName.split(' ').at(-1)} family`
    const params = { path: { code: group.inviteCode ?? '' } }
    return unwrapResponse(
      user.api.POST('/invites/{code}/accept', { params, body: { household: { name, ...household } } })
    )
  }

  async createMember(
    group: Schemas['Group'],
    displayName = 'Priya Nair',
    household?: Partial<Schemas['HouseholdInput']>
  ): Promise<TestUser> {
    const user = await this.createUser(displayName)
    await this.joinGroup(user, group, household)
    return user
  }

  /** Returns the event, or the first occurrence of a series. It starts in 24 hours by default. */
  async createEvent(
    user: TestUser,
    groupId: string,
    input: Partial<Schemas['EventInput']> = {}
  ): Promise<Schemas['Event']> {
    const defaults = {
      title: 'Practice',
      type: 'practice',
      start: getTimeFromNow(24 * 60),
      timeZone: testTimeZone,
    } as const
    const { items } = await unwrapResponse(
      user.api.POST('/groups/{groupId}/events', { params: { path: { groupId } }, body: { ...defaults, ...input } })
    )
    if (!items[0]) throw new Error(`creating an event in group ${groupId} returned no item`)
    return items[0]
  }

  /** Moves the clock of the API and the jobs. Only a `*.clock.spec.ts` test may call it. */
  async setClockOffset(offsetSeconds: number): Promise<void> {
    const response = await fetch(`${this.url}/dev/clock`, { method: 'POST', body: JSON.stringify({ offsetSeconds }) })
    if (!response.ok)
      throw new Error(`setting the clock offset to ${offsetSeconds} s returned status ${response.status}`)
  }

  /** Returns the six-digit code of the latest SMS or email to `recipient`, or undefined until one has been sent. */
  async findCode(channel: 'sms' | 'emails', recipient: string): Promise<string | undefined> {
    const response = await fetch(`${this.url}/dev/${channel}?to=${encodeURIComponent(recipient)}`)
    const { items } = (await response.json()) as { items: { text: string }[] }
    return items.at(-1)?.text.match(/\b\d{6}\b/)?.[0]
  }

  private createTestUser(email: string, { token, user }: Schemas['Session']): TestUser {
    const api = createClient<paths>({ baseUrl: this.url, headers: { Authorization: `Bearer ${token}` } })
    return { ...user, email, token, api }
  }
}
