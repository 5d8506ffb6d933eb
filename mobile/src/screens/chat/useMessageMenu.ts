import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { findCachedGroup } from '@/api/groups'
import { useDeleteMessage } from '@/api/messages'
import type { SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useCopyMessage } from '@/hooks/useCopyMessage'
import { useSafetyActions } from '@/hooks/useSafetyActions'

import type { MessageItem } from './messageItems'

/** Returns a function that shows the actions that the user may take on `message`. */
export function useMessageMenu({ groupId, message, isOwn, isQueued }: MessageItem & { groupId: string }): () => void {
  const { t } = useTranslation(['chat', 'common', 'offline'])
  const queryClient = useQueryClient()
  const device = useDeviceServices()
  const runConfirmedAction = useConfirmedAction()
  const listSafetyActions = useSafetyActions()
  const deleteMessage = useDeleteMessage(groupId, message.threadId)
  const copyMessage = useCopyMessage()

  function confirmDelete() {
    const confirmation = { title: t('deleteMessage.title'), message: t('deleteMessage.message') }
    void runConfirmedAction({ ...confirmation, confirmLabel: t('common:delete'), isDestructive: true }, () =>
      deleteMessage.mutateAsync(message.id)
    )
  }

  return function showMessageMenu() {
    // A subscription to the group would render every row whenever the group's unread count changes.
    const isAdmin = findCachedGroup(queryClient, groupId)?.role === 'admin'
    const actions: SheetAction[] = [{ label: t('offline:copyMessage'), onPress: () => void copyMessage(message.text) }]
    if (!isOwn) {
      actions.push(
        ...listSafetyActions({ groupId, targetType: 'message', targetId: message.id, author: message.author })
      )
    }
    if (!isQueued && (isOwn || isAdmin)) {
      actions.push({ label: t('deleteMessage.action'), isDestructive: true, onPress: confirmDelete })
    }
    device.playHaptic('selection')
    device.showActionSheet({ actions })
  }
}
