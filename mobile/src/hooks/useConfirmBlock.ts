import { useTranslation } from 'react-i18next'

import { useSetBlock } from '@/api/safety'
import type { Schemas } from '@/api/types'
import { showSnackbar } from '@/stores/snackbarStore'

import { useConfirmedAction } from './useConfirmedAction'

/** Returns a function that blocks or unblocks `person` after a confirmation. */
export function useConfirmBlock(): (action: 'block' | 'unblock', person: Schemas['Person']) => Promise<void> {
  const { t } = useTranslation('safety')
  const runConfirmedAction = useConfirmedAction()
  const setBlock = useSetBlock()

  return function confirmBlock(action, { id: userId, displayName: name }) {
    const isBlocked = action === 'block'
    const confirmation = {
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: isBlocked,
    }
    return runConfirmedAction(confirmation, async () => {
      await setBlock.mutateAsync({ userId, isBlocked })
      showSnackbar({ message: t(`${action}.done`, { name }) })
    })
  }
}
