import { useTranslation } from 'react-i18next'

import { useRemoveMember, useSetMemberRole } from '@/api/members'
import { useBlockedUsers } from '@/api/safety'
import type { Schemas } from '@/api/types'
import type { SheetAction } from '@/device/DeviceServices'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useSafetyActions } from '@/hooks/useSafetyActions'
import { useUserId } from '@/stores/sessionStore'

type Member = Schemas['Member']

/** Returns a function that lists what the user may do to a member of `group`. */
export function useMemberActions(group: Schemas['Group']): (member: Member) => SheetAction[] {
  const { t } = useTranslation('members')
  const userId = useUserId()
  const runConfirmedAction = useConfirmedAction()
  const listSafetyActions = useSafetyActions()
  const blockedUsers = useBlockedUsers().data ?? []
  const setMemberRole = useSetMemberRole(group.id)
  const removeMember = useRemoveMember(group.id)

  function createAction(key: 'promote' | 'demote' | 'stepDown' | 'remove', { user }: Member): SheetAction {
    const label = t(key)
    const isDestructive = key === 'remove'
    const confirmation = {
      title: t(`${key}Title`, { name: user.displayName }),
      message: t(`${key}Message`),
      confirmLabel: label,
      isDestructive,
    }
    const sendRequest = () =>
      key === 'remove'
        ? removeMember.mutateAsync(user.id)
        : setMemberRole.mutateAsync({ userId: user.id, role: key === 'promote' ? 'admin' : 'member' })

    return { label, isDestructive, onPress: () => void runConfirmedAction(confirmation, sendRequest) }
  }

  function listAdminActions(member: Member): SheetAction[] {
    if (group.role !== 'admin') return []
    if (member.user.id === userId) return group.adminCount > 1 ? [createAction('stepDown', member)] : []
    return [createAction(member.role === 'admin' ? 'demote' : 'promote', member), createAction('remove', member)]
  }

  return function listMemberActions(member) {
    const { user } = member
    const isBlocked = blockedUsers.some(({ id }) => id === user.id)
    return [
      ...listAdminActions(member),
      ...listSafetyActions({ groupId: group.id, targetType: 'member', targetId: user.id, author: user, isBlocked }),
    ]
  }
}
