import dayjs from 'dayjs'

import { useFeed } from '@/api/feed'
import { useGroups } from '@/api/groups'
import { useHouseholds, useMyHousehold } from '@/api/households'
import { usePrefetchChat } from '@/api/messages'
import { useSchedule } from '@/api/schedule'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { getMonthRange, getMonthStart } from '@/schedule/months'
import { useActiveGroupId } from '@/stores/activeGroupStore'

const MAX_GROUP_COUNT = 8
const SCHEDULE_DAY_COUNT = 14

/**
 * Observes what the tabs of the user's groups show, so that the cache has it, current, before a tab is opened. The tabs
 * then work offline, and a group switch waits for no request.
 */
export function OfflinePrefetch() {
  const activeGroupId = useActiveGroupId()
  const groups = useGroups().data?.filter((group) => group.status === 'active') ?? []
  useUpcomingSchedule()

  return groups
    .filter((group, index) => index < MAX_GROUP_COUNT || group.id === activeGroupId)
    .map((group) => <GroupPrefetch key={group.id} groupId={group.id} />)
}

function GroupPrefetch({ groupId }: { groupId: string }) {
  useFeed(groupId)
  useUpcomingSchedule(groupId)
  useHouseholds(groupId)
  useMyHousehold(groupId)
  usePrefetchChat(groupId)
  return null
}

/** Observes the current month, and near its end the next one too, in `groupId` or else in all groups. */
function useUpcomingSchedule(groupId?: string): void {
  const now = useCurrentTime()
  const lastDate = dayjs(now).add(SCHEDULE_DAY_COUNT, 'day').toDate()
  useSchedule(getMonthRange(getMonthStart(now)), groupId)
  useSchedule(getMonthRange(getMonthStart(lastDate)), groupId)
}
