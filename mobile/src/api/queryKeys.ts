import type { QueryKey } from '@tanstack/react-query'

const createKey = (root: string, ...parts: unknown[]): QueryKey => [root, ...parts.filter((part) => part !== undefined)]

/**
 * The key of every query. Omitting trailing arguments gives a prefix for invalidation: `queryKeys.feed()` matches the
 * feeds of all groups.
 */
export const queryKeys = {
  all: (): QueryKey => [],
  serverConfig: () => createKey('serverConfig'),
  me: () => createKey('me'),
  notifications: () => createKey('notifications'),
  notificationPreferences: (groupId?: string) => createKey('notificationPreferences', groupId),
  pushPermission: () => createKey('pushPermission'),
  shareLinks: () => createKey('shareLinks'),

  groups: () => createKey('groups'),
  invite: (code?: string) => createKey('invite', code),
  members: (groupId?: string) => createKey('members', groupId),
  households: (groupId?: string) => createKey('households', groupId),
  householdInvite: (groupId?: string) => createKey('householdInvite', groupId),
  myHousehold: (groupId?: string) => createKey('myHousehold', groupId),
  householdSuggestion: () => createKey('householdSuggestion'),

  /** `scope` is a group id, or "all". */
  schedule: (scope?: string, range?: { from: string; to: string }) => createKey('schedule', scope, range),
  event: (eventId?: string) => createKey('event', eventId),
  attendance: (eventId?: string) => createKey('attendance', eventId),
  series: (seriesId?: string) => createKey('series', seriesId),
  seriesPreview: (seriesId?: string, patch?: object) => createKey('seriesPreview', seriesId, patch),
  signUp: (signUpId?: string) => createKey('signUp', signUpId),
  eventSignUps: (eventId?: string) => createKey('eventSignUps', eventId),
  signUpSeries: (seriesId?: string) => createKey('signUpSeries', seriesId),
  scan: (scanId?: string) => createKey('scan', scanId),

  feed: (groupId?: string) => createKey('feed', groupId),
  post: (postId?: string) => createKey('post', postId),
  comments: (postId?: string) => createKey('comments', postId),
  threads: (groupId?: string) => createKey('threads', groupId),
  thread: (threadId?: string) => createKey('thread', threadId),
  messages: (threadId?: string) => createKey('messages', threadId),
  reports: (groupId?: string) => createKey('reports', groupId),
  blockedUsers: () => createKey('blockedUsers'),
}

/** The queries that are stored on the device for offline reading. */
export const persistedQueryKeys: QueryKey[] = [
  queryKeys.serverConfig(),
  queryKeys.me(),
  queryKeys.notifications(),
  queryKeys.groups(),
  queryKeys.households(),
  queryKeys.myHousehold(),
  queryKeys.schedule(),
  queryKeys.event(),
  queryKeys.attendance(),
  queryKeys.signUp(),
  queryKeys.eventSignUps(),
  queryKeys.feed(),
  queryKeys.post(),
  queryKeys.comments(),
  queryKeys.threads(),
  queryKeys.thread(),
  queryKeys.messages(),
]
