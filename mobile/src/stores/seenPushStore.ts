import { z } from 'zod'

import { createPersistedStore } from './createPersistedStore'

const MAX_ID_COUNT = 200

const seenPushSchema = z.object({ presented: z.array(z.string()), opened: z.array(z.string()) })

type PushStage = keyof z.infer<typeof seenPushSchema>

/** The ids of the latest notifications at each stage, for dropping duplicate deliveries. */
export const useSeenPushStore = createPersistedStore('seenPush', seenPushSchema, { presented: [], opened: [] })

/** Records that `notificationId` has reached `stage`. Returns false if it had reached it before. */
export function recordPushOnce(stage: PushStage, notificationId: string): boolean {
  const seenIds = useSeenPushStore.getState()[stage]
  if (seenIds.includes(notificationId)) return false
  useSeenPushStore.setState({ [stage]: [...seenIds, notificationId].slice(-MAX_ID_COUNT) })
  return true
}
