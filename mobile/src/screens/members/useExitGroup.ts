import { useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { deleteGroup, evictGroup } from '@/api/groups'
import { deleteMembership } from '@/api/members'
import type { Schemas } from '@/api/types'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { resetToGroupPicker } from '@/navigation/navigationRef'
import { useUserId } from '@/stores/sessionStore'
import { showSnackbar } from '@/stores/snackbarStore'

type Group = Schemas['Group']

/** The three ways to end the user's own membership. Each asks for confirmation and then opens the Group Picker. */
export function useExitGroup() {
  const { t } = useTranslation(['members', 'groups'])
  const queryClient = useQueryClient()
  const userId = useUserId()
  const runConfirmedAction = useConfirmedAction()

  function closeGroup(group: Group, message: string) {
    resetToGroupPicker()
    evictGroup(queryClient, group.id)
    showSnackbar({ message })
  }

  async function leaveGroup(group: Group, message: string) {
    if (!userId) return
    await deleteMembership(group.id, userId)
    closeGroup(group, message)
  }

  function confirmLeave(group: Group) {
    const { name } = group
    return runConfirmedAction(
      { title: t('leaveTitle', { name }), message: t('leaveMessage'), confirmLabel: t('leave'), isDestructive: true },
      () => leaveGroup(group, t('left', { name }))
    )
  }

  function confirmWithdraw(group: Group) {
    return runConfirmedAction(
      {
        title: t('groups:pending.withdrawTitle'),
        message: t('groups:pending.withdrawMessage'),
        confirmLabel: t('groups:pending.withdrawConfirm'),
        isDestructive: true,
      },
      () => leaveGroup(group, t('groups:pending.withdrawn'))
    )
  }

  function confirmDelete(group: Group) {
    const { name } = group
    return runConfirmedAction(
      {
        title: t('deleteTitle', { name }),
        message: t('deleteMessage'),
        confirmLabel: t('delete'),
        isDestructive: true,
      },
      async () => {
        await deleteGroup(group.id)
        closeGroup(group, t('deleted', { name }))
      }
    )
  }

  return { confirmLeave, confirmWithdraw, confirmDelete }
}
