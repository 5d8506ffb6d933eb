import { useTranslation } from 'react-i18next'

import { useHouseholdInvite } from '@/api/invites'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { GroupBoundary } from '@/components/GroupBoundary'
import { Notice } from '@/components/Notice'
import { QueryBoundary } from '@/components/QueryBoundary'
import { Screen, ScrollScreen } from '@/components/Screen'
import { ScreenFooter } from '@/components/ScreenFooter'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { formatMonthDay } from '@/i18n/format'
import type { RootScreenProps } from '@/navigation/types'

import { InviteCard, InviteCardSkeleton } from './InviteCard'
import { formatInviteCode } from './inviteCode'

export function HouseholdInviteScreen({ route }: RootScreenProps<'HouseholdInvite'>) {
  return <GroupBoundary groupId={route.params.groupId}>{(group) => <HouseholdInvite group={group} />}</GroupBoundary>
}

function HouseholdInvite({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation(['directory', 'groups'])
  const device = useDeviceServices()
  const inviteQuery = useHouseholdInvite(group.id)

  return (
    <QueryBoundary query={inviteQuery} skeleton={<InviteCardSkeleton />}>
      {({ code, url, expiresAt }) => (
        <Screen>
          <ScrollScreen>
            <InviteCard groupId={group.id} title={t('adult.cardTitle')} code={code} url={url} />
            <Notice message={t('adult.explanation')} />
          </ScrollScreen>
          <ScreenFooter note={t('adult.expiry', { date: formatMonthDay(expiresAt) })}>
            <Button
              label={t('groups:invite.shareLink')}
              icon="share"
              size="large"
              onPress={() =>
                device.shareText(t('adult.message', { name: group.name, url, code: formatInviteCode(code) }))
              }
            />
          </ScreenFooter>
        </Screen>
      )}
    </QueryBoundary>
  )
}
