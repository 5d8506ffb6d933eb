import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { register } from '@/api/auth'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { usePendingInviteCode } from '@/stores/pendingInviteStore'

import { DisplayNameField, EmailField, NewPasswordField } from './credentialFields'
import { displayNameSchema, emailSchema, newPasswordSchema } from './credentialSchemas'
import { FormIntro } from './FormIntro'
import { TermsNotice } from './TermsNotice'

const schema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema })

export function CreateAccountScreen() {
  const { t } = useTranslation('auth')
  const hasPendingInvite = usePendingInviteCode() !== null
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName: '', email: '', password: '' } })

  return (
    <FormScreen form={form} onSubmit={register} submitLabel={t('createAccount.submit')}>
      <FormIntro
        title={t('createAccount.heading')}
        message={t(hasPendingInvite ? 'createAccount.inviteMessage' : 'createAccount.message')}
      />
      <Card>
        <DisplayNameField
          control={form.control}
          name="displayName"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField control={form.control} name="password" label={t('password')} enterKeyHint="done" />
      </Card>
      <TermsNotice />
    </FormScreen>
  )
}
