import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { requestPasswordReset, resetPassword } from '@/api/auth'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { formatEmail } from '@/i18n/email'
import type { RootScreenProps } from '@/navigation/types'

import { CodeField, NewPasswordField } from './credentialFields'
import { codeSchema, newPasswordSchema } from './credentialSchemas'
import { FormIntro } from './FormIntro'
import { ResendCodeButton } from './ResendCodeButton'

const schema = z.object({ code: codeSchema, password: newPasswordSchema })

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>) {
  const { email } = route.params
  const { t } = useTranslation('auth')
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '', password: '' } })

  return (
    <FormScreen
      form={form}
      onSubmit={(values) => resetPassword({ email, ...values })}
      getErrorField={(error) => (error.code === 'invalid_code' ? 'code' : error.field)}
      submitLabel={t('reset.submit')}
    >
      <FormIntro title={t('reset.codeHeading')} message={t('reset.codeMessage', { email: formatEmail(email) })} />
      <Card>
        <CodeField control={form.control} name="code" />
        <NewPasswordField control={form.control} name="password" label={t('newPassword')} />
      </Card>
      <ResendCodeButton sendCode={() => requestPasswordReset(email)} />
    </FormScreen>
  )
}
