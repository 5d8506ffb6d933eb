import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/Card'
import {
  ArrivalAndNotesFields,
  LocationAndSpotsFields,
  TitleAndTypeFields,
} from '@/components/eventForm/EventDetailFields'
import { InviteeSection } from '@/components/eventForm/EventFields'
import { TimeOfDayFields } from '@/components/eventForm/EventTimeFields'
import { RepeatRuleFields } from '@/components/form/RepeatFields'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { getDeviceTimeZone } from '@/device/timeZone'

interface SeriesFieldsProps {
  groupId: string
  canBePrivate: boolean
  /** The zone of the series' times. */
  timeZone: string
  preview: ReactNode
}

/** The fields of "All upcoming dates". Those that change most often come first, above the preview. */
export function SeriesFields({ timeZone, preview, ...inviteeProps }: SeriesFieldsProps) {
  const { t } = useTranslation('events')

  return (
    <>
      {timeZone !== getDeviceTimeZone() && <Notice icon="globe" message={t('form.timeZone', { timeZone })} />}
      <Card>
        <TimeOfDayFields />
        <LocationAndSpotsFields />
      </Card>
      {preview}
      <SectionLabel>{t('repeat.heading')}</SectionLabel>
      <Card>
        <RepeatRuleFields />
      </Card>
      <SectionLabel>{t('form.details')}</SectionLabel>
      <Card>
        <TitleAndTypeFields />
        <ArrivalAndNotesFields />
      </Card>
      <InviteeSection {...inviteeProps} />
    </>
  )
}
