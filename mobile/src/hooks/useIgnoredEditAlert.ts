import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/DeviceServicesContext'

/**
 * The server ignores the body of a create request whose id it has stored, and with it an edit made after a lost
 * response. Returns a function that tells the user so.
 */
export function useIgnoredEditAlert(): () => Promise<void> {
  const { t } = useTranslation()
  const device = useDeviceServices()

  return () => device.showAlert({ title: t('form.ignoredEditTitle'), message: t('form.ignoredEditMessage') })
}
