import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type Svg from 'react-native-svg'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { createStyles } from '@/hooks/useTheme'
import { showSnackbar } from '@/stores/snackbarStore'

import { formatInviteCode } from './inviteCode'
import { InviteQrCode } from './InviteQrCode'

interface InviteCardProps {
  title: string
  code: string
  url: string
}

/** An invite as a QR code, a typed code and a link. */
export function InviteCard({ title, code, url }: InviteCardProps) {
  const { t } = useTranslation('groups')
  const styles = useStyles()
  const device = useDeviceServices()
  const qrCodeRef = useRef<Svg>(null)

  async function copyText(text: string, confirmation: string) {
    await device.copyText(text)
    showSnackbar({ message: confirmation })
  }

  function shareQrCode() {
    qrCodeRef.current?.toDataURL((base64) => {
      device
        .sharePngImage({ name: 'cubby-invite.png', base64 })
        .catch(() => device.showAlert({ title: t('invite.shareFailed') }))
    })
  }

  return (
    <Card>
      <View>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text variant="secondary" isCentered>
          {t('invite.scan')}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.qrCode}>
        <InviteQrCode ref={qrCodeRef} url={url} />
      </View>
      <Touchable
        aria-label={t('invite.copyCode', { code })}
        onPress={() => copyText(code, t('invite.codeCopied'))}
        style={styles.codeBox}
      >
        <Text variant="label">{t('invite.code')}</Text>
        <View style={styles.codeRow}>
          <Text variant="title" color="primary" isCentered style={styles.code}>
            {formatInviteCode(code)}
          </Text>
          <Icon name="copy" size={18} color="primary" />
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <Button
          label={t('invite.copyLink')}
          icon="link"
          variant="tonal"
          size="compact"
          onPress={() => copyText(url, t('invite.linkCopied'))}
          style={styles.button}
        />
        <Button
          label={t('invite.shareQrCode')}
          icon="image"
          variant="tonal"
          size="compact"
          onPress={shareQrCode}
          style={styles.button}
        />
      </View>
    </Card>
  )
}

const useStyles = createStyles((colors) => ({
  qrCode: {
    alignSelf: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  codeBox: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  codeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  code: { flexShrink: 1, letterSpacing: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 140 },
}))
