import { useController, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/Card'
import { DateField } from '@/components/form/DateField'
import { RepeatFields } from '@/components/form/RepeatFields'
import { SectionLabel } from '@/components/SectionLabel'
import { SegmentedControl } from '@/components/SegmentedControl'
import { useShiftRepeatRule } from '@/hooks/useShiftRepeatRule'

import { LinkedEventFields } from './LinkedEventFields'
import type { SignUpFormValues } from './signUpValues'

/** When a new sign-up is: on one date, weekly, or with an event. */
export function SignUpDateFields({ groupId }: { groupId: string }) {
  const { t } = useTranslation('signUps')
  const { control, clearErrors } = useFormContext<SignUpFormValues>()
  const { field: isLinkedField } = useController({ control, name: 'isLinked' })
  const shiftRepeatRule = useShiftRepeatRule()
  const options = (['onDate', 'withEvent'] as const).map((value) => ({ value, label: t(`form.${value}`) }))

  function handleModeChange(mode: 'onDate' | 'withEvent') {
    isLinkedField.onChange(mode === 'withEvent')
    clearErrors(['eventId', 'startDate', 'weekdays', 'until'])
  }

  return (
    <>
      <SectionLabel>{t('form.when')}</SectionLabel>
      <Card>
        <SegmentedControl
          label={t('form.when')}
          options={options}
          value={isLinkedField.value ? 'withEvent' : 'onDate'}
          onChange={handleModeChange}
        />
        {isLinkedField.value ? (
          <LinkedEventFields groupId={groupId} />
        ) : (
          <>
            <DateField control={control} name="startDate" label={t('form.date')} onChange={shiftRepeatRule} />
            <RepeatFields />
          </>
        )}
      </Card>
    </>
  )
}
