import { getErrorMessage } from '@/api/errors'
import { useDeviceServices } from '@/device/DeviceServicesContext'

/** Returns a function that shows the failure of a request that has no form to show it in. */
export function useErrorAlert(): (error: unknown) => Promise<void> {
  const device = useDeviceServices()

  return (error) => device.showAlert({ title: getErrorMessage(error) })
}
