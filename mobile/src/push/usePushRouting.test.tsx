import { act } from '@testing-library/react-native'

import { queryKeys } from '@/api/queryKeys'
import { navigationRef } from '@/navigation/navigationRef'
import { useActiveGroupStore } from '@/stores/activeGroupStore'
import { endSession } from '@/stores/sessionStore'
import { getCurrentRoute, renderElement } from '@/testing/renderScreen'
import { restartStores } from '@/testing/restartStores'

import { useForegroundPushFilter, usePushTapRouting } from './usePushRouting'

function PushReceiver() {
  usePushTapRouting()
  useForegroundPushFilter()
  return null
}

function renderReceiver() {
  const { device, queryClient } = renderElement(<PushReceiver />, {
    otherRoutes: ['EventDetail', 'SignUpDetail', 'PostDetail', 'Thread', 'Members'],
  })
  return {
    queryClient,
    tapPush: (data: unknown) => act(() => device.push.subscribeToTaps.mock.lastCall?.[0](data)),
    shouldPresent: (data: unknown) => device.push.setForegroundFilter.mock.lastCall?.[0](data),
  }
}

function createPushData(targetType = 'event', notificationId = 'notification-1') {
  return { notificationId, groupId: 'group-2', kind: 'event', targetType, targetId: 'target-1' }
}

it.each([
  ['group', 'Tabs', { screen: 'Home' }],
  ['schedule', 'Tabs', { screen: 'Schedule' }],
  ['members', 'Members', { groupId: 'group-2' }],
  ['event', 'EventDetail', { eventId: 'target-1' }],
  ['signUp', 'SignUpDetail', { signUpId: 'target-1' }],
  ['post', 'PostDetail', { postId: 'target-1' }],
  ['thread', 'Thread', { threadId: 'target-1' }],
  ['unknownType', 'Tabs', { screen: 'Home' }],
])('opens a target of type %s in its own group', (targetType, name, params) => {
  const { tapPush } = renderReceiver()

  tapPush(createPushData(targetType))

  expect(getCurrentRoute()).toEqual({ name, params })
  expect(useActiveGroupStore.getState().activeGroupId).toBe('group-2')
})

it('marks cached data as stale, so that the target shows the change', () => {
  const { tapPush, queryClient } = renderReceiver()
  queryClient.setQueryData(queryKeys.event('target-1'), { location: 'Field 2' })

  tapPush(createPushData())

  expect(queryClient.getQueryState(queryKeys.event('target-1'))?.isInvalidated).toBe(true)
})

it('drops a tap on a duplicate delivery, also after a restart', async () => {
  const { tapPush } = renderReceiver()
  tapPush(createPushData())
  act(() => navigationRef.goBack())
  await act(restartStores)

  tapPush(createPushData())

  expect(getCurrentRoute().name).toBe('Tabs')
})

it('does not stack a target that is already on screen', () => {
  const { tapPush } = renderReceiver()
  tapPush(createPushData('event', 'notification-1'))

  tapPush(createPushData('event', 'notification-2'))
  act(() => navigationRef.goBack())

  expect(getCurrentRoute().name).toBe('Tabs')
})

it('ignores a tap with malformed data', () => {
  const { tapPush } = renderReceiver()

  tapPush({ targetType: 'event' })

  expect(getCurrentRoute().name).toBe('Tabs')
})

it('presents a foreground push once', () => {
  const { shouldPresent } = renderReceiver()

  expect([shouldPresent(createPushData()), shouldPresent(createPushData())]).toEqual([true, false])
})

it('hides a foreground push for the thread on screen', () => {
  const { tapPush, shouldPresent } = renderReceiver()
  tapPush(createPushData('thread', 'notification-1'))

  expect(shouldPresent(createPushData('thread', 'notification-2'))).toBe(false)
})

it('hides a foreground push after sign-out', () => {
  const { shouldPresent } = renderReceiver()

  act(() => endSession())

  expect(shouldPresent(createPushData())).toBe(false)
})
