import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { getEventErrorField, newEventSchema } from '@/schedule/eventSchema'
import type { EventFormValues } from '@/schedule/eventValues'
import { countOccurrences } from '@/schedule/repeat'

import { FormScreen } from '../form/FormScreen'
import { EventFields } from './EventFields'

interface NewEventFormProps {
  groupId: string
  initialValues: EventFormValues
  /** Receives valid values. The form saves nothing itself. */
  onSubmit: (values: EventFormValues) => unknown
  /** Defaults to "Save", or to "Save 8 dates" for a series. */
  submitLabel?: string
  /** False when `onSubmit` keeps the values on the device. */
  needsConnection?: boolean
  /** Shown above the fields. */
  header?: ReactNode
}

/** The form of an event that does not exist yet, blank or prefilled. */
export function NewEventForm({ groupId, initialValues, submitLabel, header, ...props }: NewEventFormProps) {
  const { t } = useTranslation(['events', 'common'])
  const form = useForm<EventFormValues>({ defaultValues: initialValues, resolver: zodResolver(newEventSchema) })
  const [isRepeating, startDate, weekdays, until] = useWatch({
    control: form.control,
    name: ['isRepeating', 'startDate', 'weekdays', 'until'],
  })
  const dateCount = isRepeating ? countOccurrences({ startDate, weekdays, until }) : 1

  return (
    <FormScreen
      form={form}
      submitLabel={submitLabel ?? (dateCount > 1 ? t('form.saveDates', { count: dateCount }) : t('common:save'))}
      getErrorField={(error) => getEventErrorField(error, form.getValues())}
      {...props}
    >
      {header}
      <EventFields groupId={groupId} canRepeat />
    </FormScreen>
  )
}
