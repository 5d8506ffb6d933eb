import { invalidateQueryKeys } from '@/api/queryClient'
import { queryKeys } from '@/api/queryKeys'

import type { RealtimeHandlers } from '../types'

const invalidateGroup: RealtimeHandlers['group.changed'] = ({ groupId }, queryClient) =>
  invalidateQueryKeys(queryClient, queryKeys.groups(), queryKeys.members(groupId), queryKeys.households(groupId), queryKeys.householdSearch(groupId), queryKeys.myHousehold(groupId))

export const groupHandlers: RealtimeHandlers = {
  'group.changed': invalidateGroup,
  'member.joined': invalidateGroup,
}
