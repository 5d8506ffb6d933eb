import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isLastAdmin } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'

import { PromoteAdminSheet } from './PromoteAdminSheet'
import { useExitGroup } from './useExitGroup'

/** "Delete group" for the sole member, and otherwise "Leave group", which takes the last admin through a promotion. */
export function ExitGroupButton({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('members')
  const { confirmLeave, confirmDelete } = useExitGroup()
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  async function handlePromoted() {
    // iOS dismisses an alert together with the modal that presents it, so the sheet closes after the confirmation.
    await confirmLeave(group)
    setIsSheetVisible(false)
  }

  if (group.memberCount === 1) {
    return <Button label={t('delete')} icon="trash-2" variant="destructive" onPress={() => confirmDelete(group)} />
  }
  return (
    <>
      <Button
        label={t('leave')}
        icon="log-out"
        variant="destructive"
        onPress={() => (isLastAdmin(group) ? setIsSheetVisible(true) : confirmLeave(group))}
      />
      <PromoteAdminSheet
        group={group}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onPromoted={handlePromoted}
      />
    </>
  )
}
