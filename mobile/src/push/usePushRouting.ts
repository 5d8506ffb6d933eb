import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'
import { z } from 'zod'

import { useDeviceServices } from '@/device/DeviceServicesContext'
import { navigationRef } from '@/navigation/navigationRef'
import { recordPushOnce } from '@/stores/seenPushStore'
import { getSessionToken } from '@/stores/sessionStore'

import { openNotificationTarget } from './openNotificationTarget'

const pushDataSchema = z.object({
  notificationId: z.string(),
  groupId: z.string(),
  // A target type from a newer server opens the group's Home.
  targetType: z.enum(['group', 'members', 'schedule', 'event', 'signUp', 'post', 'thread']).catch('group'),
  targetId: z.string(),
})

/** Opens the target of each tapped push once, including the push that launched the app. */
export function usePushTapRouting(): void {
  const { push } = useDeviceServices()
  const queryClient = useQueryClient()

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        const pushData = pushDataSchema.safeParse(data).data
        if (pushData && recordPushOnce('opened', pushData.notificationId)) openNotificationTarget(pushData, queryClient)
      }),
    [push, queryClient]
  )
}

/** Hides a foreground push that is a duplicate, arrives after sign-out or belongs to the chat thread on screen. */
export function useForegroundPushFilter(): void {
  const { push } = useDeviceServices()

  useEffect(() => push.setForegroundFilter(shouldPresentPush), [push])
}

function shouldPresentPush(data: unknown): boolean {
  const pushData = pushDataSchema.safeParse(data).data
  if (!pushData || !getSessionToken()) return false
  return recordPushOnce('presented', pushData.notificationId) && !isThreadOnScreen(pushData.targetId)
}

function isThreadOnScreen(threadId: string): boolean {
  const params = navigationRef.isReady() ? navigationRef.getCurrentRoute()?.params : undefined
  return params !== undefined && 'threadId' in params && params.threadId === threadId
}
