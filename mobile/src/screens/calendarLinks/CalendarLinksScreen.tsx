import { useTranslation } from 'react-i18next'

import { useShareLinks } from '@/api/shareLinks'
import { QueryBoundary } from '@/components/QueryBoundary'
import { ScrollScreen } from '@/components/Screen'
import { SkeletonList } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { useDeviceServices } from '@/device/DeviceServicesContext'

import { ShareLinkCard } from './ShareLinkCard'

export function CalendarLinksScreen() {
  const { t } = useTranslation('calendarLinks')
  const device = useDeviceServices()

  return (
    <QueryBoundary query={useShareLinks()} skeleton={<SkeletonList count={2} hasButtons />}>
      {(links) => (
        <ScrollScreen>
          <ShareLinkCard
            kind="calendar"
            links={links}
            icon="calendar"
            onOpen={(url) => device.openUrl(url.replace(/^https?:/, 'webcal:'))}
          />
          <ShareLinkCard
            kind="schedule"
            links={links}
            icon="heart"
            onOpen={(url) => device.shareText(t('shareMessage', { url }))}
          />
          <Text variant="caption" isCentered>
            {t('privacy')}
          </Text>
        </ScrollScreen>
      )}
    </QueryBoundary>
  )
}
