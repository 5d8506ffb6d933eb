import { createContext, use } from 'react'

import type { DeviceServices } from './DeviceServices'

export const DeviceServicesContext = createContext<DeviceServices | null>(null)

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext)
  if (!deviceServices) throw new Error('useDeviceServices requires a DeviceServicesContext ancestor')
  return deviceServices
}
