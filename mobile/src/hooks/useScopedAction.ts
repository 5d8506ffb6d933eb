import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/api/errors'
import type { Schemas } from '@/api/types'
import { useDeviceServices } from '@/device/DeviceServicesContext'

type ScopedAction = (scope: Schemas['EditScope']) => Promise<unknown>

/** Returns a function that runs an action on an event or a sign-up, after asking for the scope if it is in a series. */
export function useScopedAction(item: { seriesId?: string }): (title: string, action: ScopedAction) => void {
  const { t } = useTranslation('events')
  const device = useDeviceServices()

  return (title, action) => {
    const runAction = (scope: Schemas['EditScope']) =>
      void action(scope).catch((error: unknown) => device.showAlert({ title, message: getErrorMessage(error) }))

    if (!item.seriesId) return runAction('thisDate')
    device.showActionSheet({
      title,
      actions: [
        { label: t('scope.thisDate'), onPress: () => runAction('thisDate') },
        { label: t('scope.allUpcoming'), onPress: () => runAction('allUpcoming') },
      ],
    })
  }
}
