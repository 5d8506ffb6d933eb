import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getApiUrl } from '@/api/client'
import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import { titleMaxFontScale } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { getLanguage } from '@/i18n'

/** Returns a function that opens one of the server's legal pages in the app's language. */
export function useOpenLegalPage(): (path: '/terms' | '/privacy') => Promise<void> {
  const device = useDeviceServices()

  return (path) => device.openUrl(getApiUrl(`${path}?lang=${getLanguage()}`))
}

/** States that creating an account accepts the terms, and links to them. */
export function TermsNotice() {
  const { t } = useTranslation('auth')
  const openLegalPage = useOpenLegalPage()

  return (
    <View>
      <Text variant="caption" isCentered>
        {t('terms.notice')}
      </Text>
      <View style={styles.links}>
        <Button
          label={t('terms.terms')}
          role="link"
          variant="text"
          size="compact"
          maxFontScale={titleMaxFontScale}
          onPress={() => openLegalPage('/terms')}
        />
        <Button
          label={t('terms.privacy')}
          role="link"
          variant="text"
          size="compact"
          maxFontScale={titleMaxFontScale}
          onPress={() => openLegalPage('/privacy')}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } })
