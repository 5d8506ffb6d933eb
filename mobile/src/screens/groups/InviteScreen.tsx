import { useTranslation } from 'react-i18next'

import { useResetInviteCode } from '@/api/invites'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { GroupBoundary } from '@/components/GroupBoundary'
import { Screen, ScrollScreen } from '@/components/Screen'
import { ScreenFooter } from '@/components/ScreenFooter'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useConfirmedAction } from '@/hooks/useConfirmedAction'
import type { RootScreenProps } from '@/navigation/types'
import { showSnackbar } from '@/stores/snackbarStore'

import { InviteCard } from './InviteCard'
import { formatInviteCode } from './inviteCode'

export function InviteScreen({ route }: RootScreenProps<'Invite'>) {
  return <GroupBoundary groupId={route.params.groupId}>{(group) => <GroupInvite group={group} />}</GroupBoundary>
}

function GroupInvite({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('groups')
  const device = useDeviceServices()
  const runConfirmedAction = useConfirmedAction()
  const resetInviteCode = useResetInviteCode(group.id)
  const { name, inviteCode: code, inviteUrl: url } = group

  function confirmReset() {
    return runConfirmedAction(
      {
        title: t('invite.resetTitle'),
        message: t('invite.resetMessage'),
        confirmLabel: t('invite.resetConfirm'),
        isDestructive: true,
      },
      async () => {
        await resetInviteCode.mutateAsync()
        showSnackbar({ message: t('invite.resetDone') })
      }
    )
  }

  if (!code || !url) {
    return (
      <ScrollScreen>
        <EmptyState illustration="groups" title={t('invite.adminsOnly')} message={t('invite.adminsOnlyMessage')} />
      </ScrollScreen>
    )
  }
  return (
    <Screen>
      <ScrollScreen>
        <InviteCard groupId={group.id} title={name} code={code} url={url} />
        <Button
          label={t('invite.reset')}
          icon="rotate-ccw"
          variant="text"
          isLoading={resetInviteCode.isPending}
          onPress={confirmReset}
        />
      </ScrollScreen>
      <ScreenFooter note={t(`invite.${group.privacy}Note`)}>
        <Button
          label={t('invite.shareLink')}
          icon="share"
          size="large"
          onPress={() => device.shareText(t('invite.message', { name, url, code: formatInviteCode(code) }))}
        />
      </ScreenFooter>
    </Screen>
  )
}
