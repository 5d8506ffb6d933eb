import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useCreateShareLink, useRevokeShareLink } from '@/api/shareLinks'
import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { showSnackbar } from '@/stores/snackbarStore'

interface ShareLinkCardProps {
  kind: Schemas['ShareLinkKind']
  links: Schemas['ShareLink'][]
  icon: IconName
  /** The card's main action. It receives the link, which is created first if there is none. */
  onOpen: (url: string) => Promise<void>
}

export function ShareLinkCard({ kind, links, icon, onOpen }: ShareLinkCardProps) {
  const { t } = useTranslation('calendarLinks')
  const device = useDeviceServices()
  const hasLargeText = useHasLargeText()
  const createLink = useCreateShareLink(kind)
  const revokeLink = useRevokeShareLink(kind)
  const activeLink = links.find((link) => link.kind === kind)
  const runConfirmedAction = useConfirmedAction()

  function openLink() {
    createLink.mutate(undefined, { onSuccess: ({ url }) => void onOpen(url) })
  }

  async function copyLink(url: string) {
    await device.copyText(url)
    showSnackbar({ message: t('copied') })
  }

  function confirmRevocation() {
    const options = {
      title: t('revokeTitle'),
      message: t(`${kind}.revokeMessage`),
      confirmLabel: t('revoke'),
      isDestructive: true,
    }
    void runConfirmedAction(options, async () => {
      await revokeLink.mutateAsync()
      showSnackbar({ message: t('revoked') })
    })
  }

  return (
    <Card>
      <View style={styles.row}>
        {!hasLargeText && <IconTile name={icon} tone={kind === 'calendar' ? 'primary' : 'warning'} />}
        <View style={styles.title}>
          <Text variant="cardTitle" role="heading">
            {t(`${kind}.title`)}
          </Text>
          {activeLink && <Badge label={t('active')} icon="check" />}
        </View>
      </View>
      <Text variant="secondary">{t(`${kind}.description`)}</Text>
      {createLink.error && <Notice kind="error" message={getErrorMessage(createLink.error)} />}
      <Button
        label={t(`${kind}.action`)}
        icon={kind === 'calendar' ? 'plus' : 'share'}
        isLoading={createLink.isPending}
        onPress={openLink}
      />
      {activeLink && (
        <View style={styles.buttons}>
          <Button
            label={t('copy')}
            icon="copy"
            variant="tonal"
            size="compact"
            onPress={() => void copyLink(activeLink.url)}
            style={styles.button}
          />
          <Button
            label={t('revoke')}
            variant="destructive"
            size="compact"
            isLoading={revokeLink.isPending}
            onPress={confirmRevocation}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
})
