import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useGroup } from '@/api/groups'
import { useDeletePost, useSetPostPin } from '@/api/posts'
import type { Schemas } from '@/api/types'
import type { SheetAction } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useErrorAlert } from '@/hooks/useErrorAlert'
import { useSafetyActions } from '@/hooks/useSafetyActions'
import { showSnackbar } from '@/stores/snackbarStore'

/** Returns a function that shows the actions that the user may take on `post`. */
export function usePostMenu(post: Schemas['Post'], onDeleted?: () => void): () => void {
  const { t } = useTranslation(['posts', 'common'])
  const navigation = useNavigation()
  const device = useDeviceServices()
  const showErrorAlert = useErrorAlert()
  const runConfirmedAction = useConfirmedAction()
  const listSafetyActions = useSafetyActions()
  const setPin = useSetPostPin()
  const deletePost = useDeletePost()
  const { id: postId, groupId, pinned } = post
  const isAdmin = useGroup(groupId).data?.role === 'admin'

  function togglePin() {
    setPin
      .mutateAsync({ postId, pinned: !pinned })
      .then(() => showSnackbar({ message: t(pinned ? 'menu.unpinned' : 'menu.pinned') }), showErrorAlert)
  }

  function confirmDelete() {
    const confirmation = { title: t('menu.deleteTitle'), message: t('menu.deleteMessage') }
    void runConfirmedAction({ ...confirmation, confirmLabel: t('common:delete'), isDestructive: true }, async () => {
      await deletePost.mutateAsync(postId)
      onDeleted?.()
      showSnackbar({ message: t('menu.deleted') })
    })
  }

  return function showPostMenu() {
    const actions: SheetAction[] = []
    if (post.canEdit) {
      actions.push({ label: t('menu.edit'), onPress: () => navigation.navigate('PostComposer', { groupId, postId }) })
    }
    if (isAdmin) actions.push({ label: t(pinned ? 'menu.unpin' : 'menu.pin'), onPress: togglePin })
    if (post.text !== '') actions.push({ label: t('menu.copy'), onPress: () => void device.copyText(post.text) })
    actions.push(...listSafetyActions({ groupId, targetType: 'post', targetId: postId, author: post.author }))
    if (post.canDelete) actions.push({ label: t('menu.delete'), isDestructive: true, onPress: confirmDelete })
    device.showActionSheet({ actions })
  }
}
