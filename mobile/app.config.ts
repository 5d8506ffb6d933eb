import type { ExpoConfig } from 'expo/config'
import { withGradleProperties } from 'expo/config-plugins'

import englishStrings from './locales/en.json'
import packageJson from './package.json'

const BRAND_COLOR = '#0B6B5D'

/** The iOS bundle identifier and Android package. The server's association files must name the same one. */
const applicationId = process.env.APP_ID ?? 'app.cubby.mobile'

/** The host of invite links, which is that of the server's PUBLIC_URL. Without one, only cubby:// links open the app. */
const publicUrl = process.env.PUBLIC_URL ?? process.env.EXPO_PUBLIC_API_URL
const linkHosts = publicUrl?.startsWith('https://') ? [new URL(publicUrl).hostname] : []

const collectedDataTypes = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
]

/** The reasons for the APIs that React Native, AsyncStorage and expo-file-system call. */
const accessedApiReasons = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
}

const config: ExpoConfig = {
  name: 'Cubby',
  slug: 'cubby',
  scheme: 'cubby',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      ...englishStrings.ios,
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: collectedDataTypes.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(accessedApiReasons).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    // AsyncStorage holds the session token.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // Libraries and the project template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/join/' }],
    })),
  },
  plugins: [
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#EFF6F3',
        dark: { backgroundColor: '#0D1715' },
      },
    ],
  ],
}

// AsyncStorage on Android fails every write past 6 MB by default, and the offline queue shares it with the cache.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB'
  const otherItems = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key)
  return { ...gradleConfig, modResults: [...otherItems, { type: 'property', key, value: '100' }] }
})
