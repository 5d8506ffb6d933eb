import { StackActions, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

import type { Schemas } from '@/api/types'
import { openGroupTab } from '@/navigation/navigationRef'

/** Returns a function that leaves the current screen for the group's Home, or for its waiting screen. */
export function useEnterGroup(): (group: Pick<Schemas['Group'], 'id' | 'status'>) => void {
  const navigation = useNavigation()

  return useCallback(
    ({ id: groupId, status }) => {
      if (status === 'active') openGroupTab(groupId)
      else navigation.dispatch(StackActions.replace('PendingApproval', { groupId }))
    },
    [navigation]
  )
}
