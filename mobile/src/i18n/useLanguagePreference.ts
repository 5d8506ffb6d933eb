import { useLayoutEffect } from 'react'

import { usePreferencesStore } from '@/stores/preferencesStore'

import { getDeviceLanguage, i18n } from './index'

/** Applies the language chosen in Profile, or else the device's. */
export function useLanguagePreference(): void {
  const preference = usePreferencesStore((state) => state.language)

  useLayoutEffect(() => {
    void i18n.changeLanguage(preference === 'device' ? getDeviceLanguage() : preference)
  }, [preference])
}
