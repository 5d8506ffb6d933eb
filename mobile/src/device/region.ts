import { getLocales } from 'expo-localization'

/** Returns the device's country, for reading phone numbers. A region such as "419" (Latin America) is not one. */
export function getDeviceRegion(): string | undefined {
  const { regionCode } = getLocales()[0]
  return regionCode?.length === 2 ? regionCode : undefined
}
