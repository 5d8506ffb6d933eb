import { zodResolver } from '@hookform/resolvers/zod'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useCreateReport } from '@/api/safety'
import { Card } from '@/components/Card'
import { ChoiceRow } from '@/components/ChoiceRow'
import { FieldError } from '@/components/form/Field'
import { FormScreen } from '@/components/form/FormScreen'
import { createTextSchema } from '@/components/form/schemas'
import { TextField } from '@/components/form/TextField'
import { ListCard } from '@/components/ListCard'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import { i18n } from '@/i18n'
import type { RootScreenProps } from '@/navigation/types'
import { showSnackbar } from '@/stores/snackbarStore'

const REASONS = ['spam', 'harassment', 'inappropriate', 'childSafety', 'other'] as const

const reportSchema = z.object({
  reason: z.enum(REASONS, { error: () => i18n.t('safety:report.reasonRequired') }),
  note: createTextSchema(1000),
})

export function CreateReportScreen({ navigation, route }: RootScreenProps<'CreateReport'>) {
  const { t } = useTranslation('safety')
  const { groupId, targetType, targetId } = route.params
  const createReport = useCreateReport(groupId)
  const id = useNewResourceId()
  const form = useForm({ defaultValues: { note: '' }, resolver: zodResolver(reportSchema) })
  const { field: reasonField, fieldState: reasonState } = useController({ control: form.control, name: 'reason' })

  async function sendReport(values: z.infer<typeof reportSchema>) {
    await createReport.mutateAsync({ id, targetType, targetId, ...values })
    navigation.goBack()
    showSnackbar({ message: t('report.sent') })
  }

  return (
    <FormScreen form={form} onSubmit={sendReport} submitLabel={t('report.submit')} footerNote={t('report.privacy')}>
      <SectionLabel>{t('report.reason')}</SectionLabel>
      <FieldError message={reasonState.error?.message} />
      <ListCard>
        {REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            title={t(`reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </ListCard>
      {reasonField.value === 'childSafety' && <Notice kind="warning" message={t('report.emergency')} />}
      <Card>
        <TextField
          control={form.control}
          name="note"
          label={t('report.note')}
          placeholder={t('report.notePlaceholder')}
          isOptional
          multiline
        />
      </Card>
    </FormScreen>
  )
}
