import { LinearGradient } from 'expo-linear-gradient'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type Svg from 'react-native-svg'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Skeleton, SkeletonScreen } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { fixedColors } from '@/constants/colors'
import { getIdentityColors } from '@/constants/identityColors'
import { radii, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { createStyles } from '@/hooks/useTheme'
import { showSnackbar } from '@/stores/snackbarStore'

import { formatInviteCode } from './inviteCode'
import { InviteQrCode } from './InviteQrCode'

/** The height of the QR code that lies over the banner. */
const QR_CODE_OVERLAP = 96

interface InviteCardProps {
  /** Selects the color of the banner. */
  groupId: string
  title: string
  code: string
  url: string
}

/** An invite as a QR code, a typed code and a link. */
export function InviteCard({ groupId, title, code, url }: InviteCardProps) {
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
      <LinearGradient
        colors={getIdentityColors(groupId).gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      >
        <Text variant="title" role="heading" isCentered style={styles.bannerText}>
          {title}
        </Text>
        <Text variant="secondary" isCentered style={styles.bannerText}>
          {t('invite.scan')}
        </Text>
      </LinearGradient>
      <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.qrCode}>
        <InviteQrCode ref={qrCodeRef} url={url} />
      </View>
      <Touchable
        aria-label={t('invite.copyCode', { code })}
        onPress={() => copyText(code, t('invite.codeCopied'))}
        style={styles.codeBox}
      >
        <Text variant="label" isCentered>
          {t('invite.code')}
        </Text>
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

export function InviteCardSkeleton() {
  const styles = useStyles()

  return (
    <SkeletonScreen>
      <Card style={styles.skeleton}>
        <Skeleton width="55%" height={24} />
        <Skeleton width="75%" />
        <Skeleton width={224} height={260} radius={radii.card} />
        <Skeleton height={72} radius={radii.tile} />
        <Skeleton height={44} />
      </Card>
    </SkeletonScreen>
  )
}

const useStyles = createStyles((colors) => ({
  banner: {
    gap: 2,
    margin: -spacing.lg,
    marginBottom: -QR_CODE_OVERLAP - spacing.md,
    padding: spacing.lg,
    paddingBottom: QR_CODE_OVERLAP + spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bannerText: { color: fixedColors.white },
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
  button: { flexGrow: 1, minWidth: 140, maxWidth: '100%' },
  skeleton: { alignItems: 'center' },
}))
