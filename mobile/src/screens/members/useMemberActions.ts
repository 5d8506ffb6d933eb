import { useTranslation } from 'react-i18next'

import { useRemoveMember, useSetMemberRole } from '@/api/members'
import type { Schemas } from '@/api/types'
import type { SheetAction } from '@/device/DeviceServices'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useUserId } from '@/stores/sessionStore'

type Member = Schemas['Member']

/** Returns a function that lists what the user may do to a member of `group`. */
export function useMemberActions(group: Schemas['Group']): (member: Member) => SheetAction[] {
  const { t } = useTranslation('members')
  const userId = useUserId()
  const runConfirmedAction = useConfirmedAction()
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

  return function listMemberActions(member) {
    if (group.role !== 'admin') return []
    if (member.user.id === userId) return group.adminCount > 1 ? [createAction('stepDown', member)] : []
    return [createAction(member.role === 'admin' ? 'demote' : 'promote', member), createAction('remove', member)]
  }
}
