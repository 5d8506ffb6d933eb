import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useIsVisiblyPending } from '@/hooks/useIsVisiblyPending'
import { applyPendingClaim } from '@/schedule/signUps'
import { enqueueWrite, usePendingClaim } from '@/stores/offlineQueueStore'
import { useUserId } from '@/stores/sessionStore'
import { showSnackbar } from '@/stores/snackbarStore'

export type SlotClaim = ReturnType<typeof useSlotClaim>

/** The user's claim on `slot`, with a queued write applied over the confirmed value. */
export function useSlotClaim(signUp: Schemas['SignUp'], slot: Schemas['Slot']) {
  const { t } = useTranslation('signUps')
  const device = useDeviceServices()
  const userId = useUserId()
  const pendingClaim = usePendingClaim(slot.id)
  const isPending = useIsVisiblyPending(pendingClaim !== undefined)

  const { confirmedClaim, otherClaims, isClaimed, claimCount } = applyPendingClaim(slot, userId, pendingClaim)
  const note = pendingClaim?.note ?? confirmedClaim?.note ?? ''

  function enqueueClaim(claim: { isClaimed: boolean; note?: string }) {
    device.playHaptic('selection')
    enqueueWrite({
      kind: 'claim',
      groupId: signUp.groupId,
      signUpId: signUp.id,
      slotId: slot.id,
      slotLabel: slot.label,
      ...claim,
    })
  }

  function claimSlot(nextNote?: string) {
    enqueueClaim({ isClaimed: true, note: nextNote })
  }

  function releaseSlot() {
    enqueueClaim({ isClaimed: false })
    showSnackbar({ message: t('slot.released', { label: slot.label }), onUndo: () => claimSlot(note) })
  }

  return { isClaimed, isPending, note, otherClaims, claimCount, claimSlot, releaseSlot }
}
