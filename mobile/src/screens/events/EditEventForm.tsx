import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import { useLayoutEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { EditScopeControl } from '@/components/EditScopeControl'
import { EventFields } from '@/components/eventForm/EventFields'
import { FormScreen } from '@/components/form/FormScreen'
import { formatShortDate } from '@/i18n/format'
import { getEventErrorField } from '@/schedule/eventSchema'
import { buildEventChanges, buildSeriesChanges, type EventFormValues } from '@/schedule/eventValues'
import { useUserId } from '@/stores/sessionStore'
import { showSnackbar } from '@/stores/snackbarStore'

import { SeriesFields } from './SeriesFields'
import { SeriesPreview } from './SeriesPreview'
import { useEventEdit, type EventSource } from './useEventEdit'
import { useLivePreview } from './useLivePreview'

export function EditEventForm({ event, series }: EventSource) {
  const { t } = useTranslation(['events', 'common'])
  const navigation = useNavigation()
  const { form, base, scope, editedSeries, changeScope, saveChanges } = useEventEdit({ event, series })
  const values = useWatch({ control: form.control }) as EventFormValues
  const previewQuery = useLivePreview(editedSeries, base, values)
  const inviteeProps = { groupId: event.groupId, canBePrivate: event.createdBy === useUserId() }
  const hasChanges = Object.keys((editedSeries ? buildSeriesChanges : buildEventChanges)(base, values)).length > 0
  const preview = editedSeries && hasChanges ? previewQuery.data : undefined

  useLayoutEffect(
    () => navigation.setOptions({ title: t(`form.editTitle.${event.type}`) }),
    [event.type, navigation, t]
  )

  function getSubmitLabel(): string {
    if (preview?.changedCount) return t('form.saveDates', { count: preview.changedCount })
    return series && !editedSeries ? t('form.saveThisDate') : t('common:save')
  }

  function getFooterNote(): string | undefined {
    if (preview?.notifiedHouseholdCount) return t('preview.notified', { count: preview.notifiedHouseholdCount })
    if (editedSeries) return undefined
    if (!dayjs(values.startDate).isSame(base.startDate, 'day')) return t('form.clearsReplies')
    return series && t('form.onlyThisDate', { date: formatShortDate(base.startDate) })
  }

  async function saveEvent(validValues: EventFormValues) {
    await saveChanges(validValues)
    navigation.goBack()
    showSnackbar({ message: t('form.saved') })
  }

  return (
    <FormScreen
      form={form}
      onSubmit={saveEvent}
      getErrorField={(error) => getEventErrorField(error, form.getValues())}
      submitLabel={getSubmitLabel()}
      footerNote={getFooterNote()}
      isSubmitDisabled={!hasChanges}
      hasUnsavedChanges={hasChanges}
    >
      {series && <EditScopeControl value={scope} onChange={changeScope} />}
      {editedSeries ? (
        <SeriesFields
          timeZone={editedSeries.timeZone}
          preview={<SeriesPreview query={previewQuery} />}
          {...inviteeProps}
        />
      ) : (
        <EventFields canRepeat={false} {...inviteeProps} />
      )}
    </FormScreen>
  )
}
