import { Platform } from 'react-native'

import { useServerConfig } from '@/api/serverConfig'
import { appVersion } from '@/constants/appVersion'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { getDeviceTimeZone } from '@/device/timeZone'
import { i18n } from '@/i18n'
import { getLocale } from '@/i18n/format'
import { useOfflineQueueStore } from '@/stores/offlineQueueStore'

import { getLogEntries } from './deviceLog'

function createReportBody(): string {
  return [
    i18n.t('help:report.prompt'),
    '',
    '',
    '---',
    `App version: ${appVersion}`,
    `Platform: ${Platform.OS} ${Platform.Version}`,
    `Locale: ${getLocale()}`,
    `Time zone: ${getDeviceTimeZone()}`,
    `Queued writes: ${useOfflineQueueStore.getState().writes.length}`,
    '',
    ...getLogEntries(),
  ].join('\n')
}

/** Returns a function that opens the diagnostic email draft, or undefined while no support address is known. */
export function useSendDiagnosticReport(): (() => Promise<void>) | undefined {
  const device = useDeviceServices()
  const recipient = useServerConfig().data?.supportEmail

  if (!recipient) return undefined
  return () => device.composeMail({ recipient, subject: i18n.t('help:report.subject'), body: createReportBody() })
}
