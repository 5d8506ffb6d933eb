import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/DeviceServicesContext'
import { showSnackbar } from '@/stores/snackbarStore'

/** Returns a function that copies the text of a chat message and confirms it. */
export function useCopyMessage(): (text: string) => Promise<void> {
  const { t } = useTranslation('offline')
  const device = useDeviceServices()

  return async function copyMessage(text) {
    await device.copyText(text)
    showSnackbar({ message: t('copied') })
  }
}
