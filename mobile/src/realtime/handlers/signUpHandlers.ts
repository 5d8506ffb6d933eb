import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

const invalidateSignUp: RealtimeHandlers['signup.changed'] = ({ groupId, resourceId }, queryClient) =>
  invalidateQueryKeys(queryClient, queryKeys.signUp(resourceId), queryKeys.eventSignUps(), queryKeys.signUpSeries(), queryKeys.schedule(), queryKeys.feed(groupId))

export const signUpHandlers: RealtimeHandlers = {
  'signup.changed': invalidateSignUp,
  'slot.claimed': invalidateSignUp,
  'slot.released': invalidateSignUp,
}
