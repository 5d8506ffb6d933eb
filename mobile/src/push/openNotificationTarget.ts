import type { QueryClient } from '@tanstack/react-query'

import type { Schemas } from '@/api/types'
import { openGroupScreen, openGroupTab } from '@/navigation/navigationRef'

type NotificationTarget = Pick<Schemas['PushData'], 'groupId' | 'targetType' | 'targetId'>

/** Switches to the notification's group and opens its target. Pushes and the bell's list both route through here. */
export function openNotificationTarget(
  { groupId, targetType, targetId }: NotificationTarget,
  queryClient: QueryClient
): void {
  // The notification reports a change that the socket may have missed while the app was in the background.
  void queryClient.invalidateQueries()

  switch (targetType) {
    case 'group':
      return openGroupTab(groupId, 'Home')
    case 'schedule':
      return openGroupTab(groupId, 'Schedule')
    case 'members':
      return openGroupScreen(groupId, 'Members', { groupId })
    case 'event':
      return openGroupScreen(groupId, 'EventDetail', { eventId: targetId })
    case 'signUp':
      return openGroupScreen(groupId, 'SignUpDetail', { signUpId: targetId })
    case 'post':
      return openGroupScreen(groupId, 'PostDetail', { postId: targetId })
    case 'thread':
      return openGroupScreen(groupId, 'Thread', { threadId: targetId })
  }
}
