import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { spacing } from '@/constants/layout'
import type { EventFormValues } from '@/schedule/eventValues'

import { Card } from '../Card'
import { FieldError } from '../form/Field'
import { RepeatFields } from '../form/RepeatFields'
import { SectionLabel } from '../SectionLabel'
import { ArrivalAndNotesFields, LocationAndSpotsFields, TitleAndTypeFields } from './EventDetailFields'
import { EventTimeFields } from './EventTimeFields'
import { InviteePicker } from './InviteePicker'

interface InviteeSectionProps {
  groupId: string
  canBePrivate?: boolean
}

/** The fields of one event, for a form of EventFormValues. */
export function EventFields({ canRepeat, ...props }: InviteeSectionProps & { canRepeat: boolean }) {
  return (
    <>
      <Card>
        <TitleAndTypeFields />
      </Card>
      <Card>
        <EventTimeFields>{canRepeat && <RepeatFields />}</EventTimeFields>
      </Card>
      <Card>
        <LocationAndSpotsFields />
        <ArrivalAndNotesFields />
      </Card>
      <InviteeSection {...props} />
    </>
  )
}

export function InviteeSection(props: InviteeSectionProps) {
  const { t } = useTranslation('events')
  const { control } = useFormContext<EventFormValues>()
  const { field, fieldState } = useController({ control, name: 'invitees' })

  return (
    <>
      <SectionLabel>{t('invitees.heading')}</SectionLabel>
      <Card style={styles.invitees}>
        <InviteePicker value={field.value} onChange={field.onChange} {...props} />
        <FieldError message={fieldState.error?.message} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({ invitees: { gap: spacing.xs, paddingVertical: spacing.sm } })
