import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { logIn } from '@/api/auth'
import { useServerConfig } from '@/api/serverConfig'
import { Button } from '@/components/Button'
import { PasswordField } from '@/components/form/PasswordField'
import { useFormSubmit } from '@/components/form/useFormSubmit'
import { Notice } from '@/components/Notice'

import { EmailField } from './credentialFields'
import { currentPasswordSchema, emailSchema } from './credentialSchemas'

const schema = z.object({ email: emailSchema, password: currentPasswordSchema })

export function EmailSignInForm() {
  const { t } = useTranslation('auth')
  const navigation = useNavigation()
  const isPasswordResetEnabled = useServerConfig().data?.isPasswordResetEnabled
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: '', password: '' } })
  const { submit, isSubmitting, errorMessage } = useFormSubmit({ form, onSubmit: logIn })

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {!!errorMessage && <Notice kind="error" message={errorMessage} />}
      <Button label={t('signIn')} size="large" isLoading={isSubmitting} onPress={submit} />
      {isPasswordResetEnabled && (
        <Button
          label={t('forgotPassword')}
          variant="text"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
    </>
  )
}
