import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useCreateSignUp } from '@/api/signUps'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import { showSnackbar } from '@/stores/snackbarStore'

import { SignUpDateFields } from './SignUpDateFields'
import {
  buildSignUpInput,
  createBlankSignUpValues,
  createSignUpSchema,
  getSignUpErrorField,
  type SignUpFormValues,
} from './signUpValues'
import { SlotFields } from './SlotFields'
import { TemplateChips } from './TemplateChips'

interface NewSignUpFormProps {
  groupId: string
  eventId?: string
  date?: string
}

export function NewSignUpForm({ groupId, eventId, date }: NewSignUpFormProps) {
  const { t } = useTranslation(['signUps', 'common'])
  const navigation = useNavigation()
  const createSignUp = useCreateSignUp(groupId)
  const id = useNewResourceId()
  const form = useForm<SignUpFormValues>({
    defaultValues: createBlankSignUpValues({ date, eventId }),
    resolver: zodResolver(createSignUpSchema()),
  })

  async function saveSignUp(values: SignUpFormValues) {
    const { items } = await createSignUp.mutateAsync({ ...buildSignUpInput(values), id })
    navigation.goBack()
    showSnackbar({ message: t('form.added', { count: items.length }) })
  }

  return (
    <FormScreen form={form} onSubmit={saveSignUp} getErrorField={getSignUpErrorField} submitLabel={t('common:save')}>
      <Card>
        <TemplateChips />
        <TextField
          control={form.control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          enterKeyHint="done"
        />
      </Card>
      <SignUpDateFields groupId={groupId} />
      <SlotFields />
    </FormScreen>
  )
}
