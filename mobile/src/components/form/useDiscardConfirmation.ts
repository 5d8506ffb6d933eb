import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useDeviceServices } from '@/device/DeviceServicesContext'

/** Asks before a back button, a swipe or a navigation action removes a screen that has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, isLeavingAllowed = (): boolean => false): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const device = useDeviceServices()

  function confirmDiscard(): Promise<boolean> {
    return device.confirm({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    })
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed() || (await confirmDiscard())) navigation.dispatch(data.action)
  })
}
