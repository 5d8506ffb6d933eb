import type { QueryClient } from '@tanstack/react-query'

import type { Schemas } from '@/api/types'

export type RealtimeEvent = Schemas['RealtimeEvent']

/** A feature's cache updates, by event type. Several features may handle one type. */
export type RealtimeEventHandlers = Partial<
  Record<Schemas['RealtimeEventType'], (event: RealtimeEvent, queryClient: QueryClient) => unknown>
>
