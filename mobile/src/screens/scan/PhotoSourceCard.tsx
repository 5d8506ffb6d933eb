import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Illustration } from '@/components/Illustration'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import type { PickPhotosOptions } from '@/device/DeviceServices'
import { useDeviceServices } from '@/device/DeviceServicesContext'

interface PhotoSourceCardProps {
  isCameraDenied: boolean
  isDisabled: boolean
  onPick: (source: PickPhotosOptions['source']) => void
}

export function PhotoSourceCard({ isCameraDenied, isDisabled, onPick }: PhotoSourceCardProps) {
  const { t } = useTranslation(['scan', 'common'])
  const device = useDeviceServices()

  return (
    <Card>
      <View style={styles.intro}>
        <Illustration name="scan" />
        <Text variant="heading" role="heading" isCentered>
          {t('sources.heading')}
        </Text>
        <Text variant="secondary" isCentered>
          {t('sources.message')}
        </Text>
      </View>
      {isCameraDenied && <Notice kind="warning" icon="camera-off" message={t('sources.cameraDenied')} />}
      <View style={styles.buttons}>
        <Button
          label={t('common:photo.take')}
          icon="camera"
          size="large"
          variant={isCameraDenied ? 'outline' : 'primary'}
          isDisabled={isDisabled}
          onPress={() => onPick('camera')}
        />
        <Button
          label={t('common:photo.choose')}
          icon="image"
          size="large"
          variant={isCameraDenied ? 'primary' : 'tonal'}
          isDisabled={isDisabled}
          onPress={() => onPick('library')}
        />
        {isCameraDenied && (
          <Button label={t('common:photo.openSettings')} variant="text" onPress={() => device.openSettings()} />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  buttons: { gap: spacing.sm },
})
