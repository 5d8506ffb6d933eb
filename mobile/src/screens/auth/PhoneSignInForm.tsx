import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { requestPhoneCode } from '@/api/auth'
import { Button } from '@/components/Button'
import { TextField } from '@/components/form/TextField'
import { useFormSubmit } from '@/components/form/useFormSubmit'
import { Notice } from '@/components/Notice'

import { phoneSchema } from './credentialSchemas'

const schema = z.object({ phone: phoneSchema })

export function PhoneSignInForm() {
  const { t } = useTranslation('auth')
  const navigation = useNavigation()
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { phone: '' } })
  const { submit, isSubmitting, errorMessage } = useFormSubmit({ form, onSubmit: sendCode })

  async function sendCode({ phone }: z.output<typeof schema>) {
    await requestPhoneCode(phone)
    navigation.navigate('PhoneCode', { phone })
  }

  return (
    <>
      <TextField
        control={form.control}
        name="phone"
        label={t('phoneNumber')}
        hint={t('phoneHint')}
        placeholder="(201) 555-0123"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      {!!errorMessage && <Notice kind="error" message={errorMessage} />}
      <Button label={t('code.sendText')} size="large" isLoading={isSubmitting} onPress={submit} />
    </>
  )
}
