import { openURL } from 'expo-linking'
import { composeAsync, isAvailableAsync } from 'expo-mail-composer'
import { Platform } from 'react-native'

import { i18n } from '@/i18n'

import type { MailDraft } from '../DeviceServices'
import { showAlert } from './dialogs'

export async function openUrl(url: string): Promise<void> {
  try {
    await openURL(url)
  } catch {
    await showAlert({ title: i18n.t('device:cannotOpen') })
  }
}

export function openMaps(location: string): Promise<void> {
  const query = encodeURIComponent(location)
  return openUrl(Platform.OS === 'ios' ? `maps://?q=${query}` : `geo:0,0?q=${query}`)
}

export async function composeMail({ recipient, subject, body }: MailDraft): Promise<void> {
  if (await isAvailableAsync()) {
    await composeAsync({ recipients: [recipient], subject, body })
    return
  }
  // The composer of iOS needs an account in Apple Mail, whereas a mailto URL reaches any default mail app.
  await openUrl(`mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`)
}
