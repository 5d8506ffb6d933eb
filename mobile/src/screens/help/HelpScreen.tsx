import { useTranslation } from 'react-i18next'

import { useServerConfig } from '@/api/serverConfig'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { RetryNotice } from '@/components/RetryNotice'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useSendDiagnosticReport } from '@/diagnostics/useSendDiagnosticReport'
import { formatEmail } from '@/i18n/email'
import { formatPhone } from '@/i18n/phone'
import { useOpenLegalPage } from '@/screens/auth/TermsNotice'

import { FaqItem } from './FaqItem'

const faqTopics = [
  'join',
  'secondAdult',
  'reminders',
  'series',
  'scan',
  'privacy',
  'offline',
  'calendar',
  'safety',
] as const

export function HelpScreen() {
  const { t } = useTranslation(['help', 'auth'])
  const openLegalPage = useOpenLegalPage()

  return (
    <ScrollScreen>
      <ContactSection />

      <SectionLabel>{t('sections.faq')}</SectionLabel>
      <ListCard>
        {faqTopics.map((topic) => (
          <FaqItem key={topic} question={t(`faq.${topic}.question`)} answer={t(`faq.${topic}.answer`)} />
        ))}
      </ListCard>

      <SectionLabel>{t('sections.legal')}</SectionLabel>
      <ListCard>
        <ListRow role="link" icon="file-text" title={t('auth:terms.terms')} onPress={() => openLegalPage('/terms')} />
        <ListRow role="link" icon="shield" title={t('auth:terms.privacy')} onPress={() => openLegalPage('/privacy')} />
      </ListCard>
    </ScrollScreen>
  )
}

function ContactSection() {
  const { t } = useTranslation('help')
  const device = useDeviceServices()
  const sendReport = useSendDiagnosticReport()
  const { data: config, error, refetch } = useServerConfig()
  const { supportEmail, supportPhone } = config ?? {}

  if (!config && error) return <RetryNotice error={error} onRetry={refetch} />
  if (!supportEmail && !supportPhone) return null
  return (
    <>
      <SectionLabel>{t('sections.contact')}</SectionLabel>
      <ListCard>
        {!!supportEmail && (
          <ListRow
            icon="mail"
            title={t('emailUs')}
            subtitle={formatEmail(supportEmail)}
            onPress={() => device.openUrl(`mailto:${supportEmail}`)}
          />
        )}
        {!!supportPhone && (
          <ListRow
            icon="phone"
            tone="practice"
            title={t('callUs')}
            subtitle={formatPhone(supportPhone)}
            onPress={() => device.openUrl(`tel:${supportPhone.replace(/[^\d+]/g, '')}`)}
          />
        )}
        {sendReport && (
          <ListRow
            icon="activity"
            tone="tournament"
            title={t('report.send')}
            subtitle={t('report.detail')}
            onPress={sendReport}
          />
        )}
      </ListCard>
    </>
  )
}
