import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { requestPasswordReset } from '@/api/auth'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import type { RootScreenProps } from '@/navigation/types'

import { EmailField } from './credentialFields'
import { emailSchema } from './credentialSchemas'
import { FormIntro } from './FormIntro'

const schema = z.object({ email: emailSchema })

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth')
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { email: route.params.email } })

  async function sendCode({ email }: z.output<typeof schema>) {
    await requestPasswordReset(email)
    navigation.navigate('ResetPassword', { email })
  }

  return (
    <FormScreen form={form} onSubmit={sendCode} submitLabel={t('code.sendEmail')} hasUnsavedChanges={false}>
      <FormIntro title={t('reset.requestHeading')} message={t('reset.requestMessage')} />
      <Card>
        <EmailField control={form.control} name="email" autoFocus />
      </Card>
    </FormScreen>
  )
}
