// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules'

import { getLocales } from 'expo-localization'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { en } from './locales/en'
import { es } from './locales/es'

export const resources = { en, es }

export type Language = keyof typeof resources

const FALLBACK_LANGUAGE: Language = 'en'

function isLanguage(code: string | null): code is Language {
  return code !== null && code in resources
}

/** Returns the first of the device's preferred languages that the app is translated into. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode)
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so interpolated values need no HTML escaping.
  interpolation: { escapeValue: false },
})

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : FALLBACK_LANGUAGE
}
