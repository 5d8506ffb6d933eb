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
import { useScopedEdit } from '@/hooks/useScopedEdit'
import { formatShortDate } from '@/i18n/format'
import { showSnackbar } from '@/stores/snackbarStore'

import { SignUpSeriesPreview } from './SignUpSeriesPreview'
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
import { useSignUpPreview } from './useSignUpPreview'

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
  const previewQuery = useSignUpPreview(editedSeries, base, currentValues)
  const preview = editedSeries && hasChanges ? previewQuery.data : undefined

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
    if (preview?.changedCount) return t('events:form.saveDates', { count: preview.changedCount })
    return series && !editedSeries ? t('events:form.saveThisDate') : t('common:save')
  }

  function getFooterNote(): string {
    if (preview?.deletedClaimCount) return t('form.deletedClaims', { count: preview.deletedClaimCount })
    if (series && !editedSeries) return t('events:form.onlyThisDate', { date: formatShortDate(base.startDate) })
    return t('form.capacityNote')
  }

  return (
    <FormScreen
      form={form}
      onSubmit={saveSignUp}
      getErrorField={getSignUpErrorField}
      submitLabel={getSubmitLabel()}
      footerNote={getFooterNote()}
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
      {editedSeries && (
        <SignUpSeriesPreview query={previewQuery} storedSlots={base.slots} editedSlots={currentValues.slots} />
      )}
    </FormScreen>
  )
}

async function fetchSource({ id, seriesId }: Schemas['SignUp']): Promise<SignUpSource> {
  const [signUp, series] = await Promise.all([fetchSignUp(id), seriesId ? fetchSignUpSeries(seriesId) : undefined])
  return { signUp, series }
}
