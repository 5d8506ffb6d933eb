import type { ConfirmOptions } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'

import { useErrorAlert } from './useErrorAlert'

/** Returns a function that asks for confirmation, runs `action`, and shows its rejection in an alert. */
export function useConfirmedAction(): (options: ConfirmOptions, action: () => Promise<unknown>) => Promise<void> {
  const device = useDeviceServices()
  const showErrorAlert = useErrorAlert()

  return async function runConfirmedAction(options, action) {
    if (!(await device.confirm(options))) return
    try {
      await action()
    } catch (error) {
      await showErrorAlert(error)
    }
  }
}
