import { useTranslation } from 'react-i18next'

import { useRemoveClaim } from '@/api/signUps'
import type { Schemas } from '@/api/types'
import { PersonAvatar } from '@/components/PersonAvatar'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'

interface ClaimRowProps {
  slot: Schemas['Slot']
  claim: Schemas['Claim']
  canRemove: boolean
}

/** Another member's claim. */
export function ClaimRow({ slot, claim: { user, note, householdName }, canRemove }: ClaimRowProps) {
  const { t } = useTranslation(['signUps', 'common'])
  const runConfirmedAction = useConfirmedAction()
  const removeClaim = useRemoveClaim(slot.id)
  const name = user.displayName

  function confirmRemoval() {
    const options = {
      title: t('slot.removeTitle', { name, label: slot.label }),
      message: t('slot.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    }
    void runConfirmedAction(options, () => removeClaim.mutateAsync(user.id))
  }

  return (
    <ListRow
      title={name}
      subtitle={note || householdName}
      leading={<PersonAvatar person={user} />}
      trailing={
        canRemove && (
          <IconButton
            icon="x"
            label={t('slot.remove', { name })}
            isDisabled={removeClaim.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  )
}
