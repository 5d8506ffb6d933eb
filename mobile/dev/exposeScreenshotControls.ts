import { Dimensions } from 'react-native'

import type { Language } from '@/i18n'
import { usePreferencesStore } from '@/stores/preferencesStore'

/** Adds `setLanguage` and `setFontScale` to the browser's `window`, for the screenshot script. */
export function exposeScreenshotControls(): void {
  let currentFontScale = 1

  // React Native Web always reports a fontScale of 1. This listener runs before those of the app's components.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale
  })

  Object.assign(window, {
    setLanguage: (language: Language) => usePreferencesStore.setState({ language }),
    setFontScale: (fontScale: number) => {
      currentFontScale = fontScale
      window.visualViewport?.dispatchEvent(new Event('resize'))
    },
  })
}
