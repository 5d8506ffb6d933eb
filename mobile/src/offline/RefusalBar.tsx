import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getErrorCodeMessage } from '@/api/errors'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { screenMargin, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { createStyles } from '@/hooks/useTheme'
import { dismissRefusal, useOfflineQueueStore } from '@/stores/offlineQueueStore'
import { showSnackbar } from '@/stores/snackbarStore'

import { getWriteLabel } from './queuedWrite'

/** Shows the newest refused write until it is dismissed, and then the one before it. */
export function RefusalBar() {
  const { t } = useTranslation(['offline', 'common'])
  const styles = useStyles()
  const device = useDeviceServices()
  const refusal = useOfflineQueueStore((state) => state.refusals.at(-1))

  async function copyMessage(text: string) {
    await device.copyText(text)
    showSnackbar({ message: t('copied') })
  }

  if (!refusal) return null
  const label = getWriteLabel(refusal.write)
  return (
    <View role="alert" aria-live="assertive" style={styles.bar}>
      <Icon name="alert-circle" color="error" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="error">
          {getErrorCodeMessage(refusal.code)}
        </Text>
        <Text variant="caption" color="bodyText" numberOfLines={2}>
          {t(`refused.${refusal.write.kind}`, { label })}
        </Text>
      </View>
      {refusal.write.kind === 'message' && (
        <IconButton icon="copy" label={t('copyMessage')} color="error" onPress={() => copyMessage(label)} />
      )}
      <IconButton icon="x" label={t('common:dismiss')} color="error" onPress={() => dismissRefusal(refusal)} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: screenMargin,
    paddingRight: spacing.xs,
    backgroundColor: colors.errorContainer,
  },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md },
}))
