import { getErrorMessage } from '@/api/errors'
import type { ConfirmOptions } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'

/** Returns a function that asks for confirmation, runs `action`, and shows its rejection in an alert. */
export function useConfirmedAction(): (options: ConfirmOptions, action: () => Promise<unknown>) => Promise<void> {
  const device = useDeviceServices()

  return async function runConfirmedAction(options, action) {
    if (!(await device.confirm(options))) return
    try {
      await action()
    } catch (error) {
      await device.showAlert({ title: getErrorMessage(error) })
    }
  }
}
