import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useOfflineQueueStore } from '@/stores/offlineQueueStore'
import { signOut } from '@/stores/sessionStore'

/** Returns a function that signs out after a confirmation, which warns about queued writes that would be discarded. */
export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation('profile')
  const device = useDeviceServices()

  return async function confirmSignOut() {
    const writeCount = useOfflineQueueStore.getState().writes.length
    const isConfirmed = await device.confirm({
      title: t('signOut.title'),
      message: writeCount > 0 ? t('signOut.unsentMessage', { count: writeCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    })
    if (isConfirmed) signOut()
  }
}
