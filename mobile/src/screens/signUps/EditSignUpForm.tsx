import { useNavigation } from '@react-navigation/native'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { fetchSignUp, fetchSignUpSeries, useUpdateSignUp, useUpdateSignUpSeries } from '@/api/signUps'
import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { EditScopeControl } from '@/components/EditScopeControl'
import { DateField } from '@/components/form/DateField'
import { FormScreen } from '@/components/form/FormScreen'
import { RepeatRuleFields } from '@/components/form/RepeatFields'
import { TextField } from '@/components/form/TextField'
import { OccurrenceList, OccurrenceRow } from '@/components/OccurrenceList'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { useScopedEdit } from '@/hooks/useScopedEdit'
import { formatShortDate } from '@/i18n/format'
import { sumCapacities } from '@/schedule/signUps'
import { showSnackbar } from '@/stores/snackbarStore'

import {
  buildSignUpChanges,
  createSignUpSchema,
  createSignUpValues,
  getSignUpErrorField,
  rebaseSignUpValues,
  type SignUpFormValues,
  type SignUpSource,
} from './signUpValues'
import { SlotFields } from './SlotFields'

export function EditSignUpForm({ signUp, series }: SignUpSource) {
  const { t } = useTranslation(['signUps', 'events', 'common'])
  const navigation = useNavigation()
  const updateSignUp = useUpdateSignUp(signUp.id)
  const updateSeries = useUpdateSignUpSeries()
  const { form, source, base, scope, changeScope, awaitSave } = useScopedEdit<SignUpSource, SignUpFormValues>({
    initialSource: { signUp, series },
    fetchSource: () => fetchSource(signUp),
    createValues: createSignUpValues,
    createSchema: createSignUpSchema,
    rebaseValues: rebaseSignUpValues,
  })
  const editedSeries = scope === 'allUpcoming' ? source.series : undefined
  const currentValues = useWatch({ control: form.control }) as SignUpFormValues
  const changes = buildSignUpChanges(base, currentValues, scope)
  const hasChanges = Object.keys(changes).length > 0

  async function saveSignUp(values: SignUpFormValues) {
    const validChanges = buildSignUpChanges(base, values, scope)
    await awaitSave(
      editedSeries
        ? updateSeries.mutateAsync({
            seriesId: editedSeries.id,
            body: { ...validChanges, version: editedSeries.version },
          })
        : updateSignUp.mutateAsync({ ...validChanges, version: source.signUp.version })
    )
    navigation.goBack()
    showSnackbar({ message: t('events:form.saved') })
  }

  function getSubmitLabel(): string {
    if (!series) return t('common:save')
    return editedSeries ? t('form.saveUpcoming') : t('events:form.saveThisDate')
  }

  return (
    <FormScreen
      form={form}
      onSubmit={saveSignUp}
      getErrorField={getSignUpErrorField}
      submitLabel={getSubmitLabel()}
      footerNote={
        series && !editedSeries
          ? t('events:form.onlyThisDate', { date: formatShortDate(base.startDate) })
          : t('form.capacityNote')
      }
      isSubmitDisabled={!hasChanges}
      hasUnsavedChanges={hasChanges}
    >
      {series && <EditScopeControl value={scope} onChange={changeScope} />}
      <Card>
        <TextField control={form.control} name="title" label={t('form.title')} enterKeyHint="done" />
        {!base.isLinked &&
          (editedSeries ? (
            <RepeatRuleFields />
          ) : (
            <DateField control={form.control} name="startDate" label={t('form.date')} />
          ))}
      </Card>
      <SlotFields />
      {editedSeries && !changes.repeat && <SeriesDates series={editedSeries} slots={currentValues.slots} />}
    </FormScreen>
  )
}

interface SeriesDatesProps {
  series: Schemas['SignUpSeries']
  slots: Schemas['SlotInput'][]
}

/** The dates that a save changes, each with the number of spots that it will have. */
function SeriesDates({ series: { upcomingDates, detachedDates }, slots }: SeriesDatesProps) {
  const { t } = useTranslation('events')

  return (
    <>
      <SectionLabel>{t('preview.changing', { count: upcomingDates.length })}</SectionLabel>
      <OccurrenceList
        items={[...upcomingDates, ...detachedDates].sort()}
        renderRow={(date) => (
          <OccurrenceRow key={date} date={date} isDetached={detachedDates.includes(date)}>
            <Text variant="button" color="primary">
              {t('preview.spots', { count: sumCapacities(slots) })}
            </Text>
          </OccurrenceRow>
        )}
      />
    </>
  )
}

async function fetchSource({ id, seriesId }: Schemas['SignUp']): Promise<SignUpSource> {
  const [signUp, series] = await Promise.all([fetchSignUp(id), seriesId ? fetchSignUpSeries(seriesId) : undefined])
  return { signUp, series }
}
