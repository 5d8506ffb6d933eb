import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { requestPhoneCode, verifyPhoneCode } from '@/api/auth'
import { hasErrorCode } from '@/api/errors'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import type { RootScreenProps } from '@/navigation/types'

import { CodeField, DisplayNameField } from './credentialFields'
import { codeSchema, displayNameSchema } from './credentialSchemas'
import { FormIntro } from './FormIntro'
import { ResendCodeButton } from './ResendCodeButton'
import { TermsNotice } from './TermsNotice'

const signInSchema = z.object({ code: codeSchema, displayName: z.string() })
const newAccountSchema = z.object({ code: codeSchema, displayName: displayNameSchema })

/** Takes the texted code. When the server answers that the number is new, it also takes a name. */
export function PhoneCodeScreen({ route }: RootScreenProps<'PhoneCode'>) {
  const { phone } = route.params
  const { t } = useTranslation('auth')
  const [isNewAccount, setIsNewAccount] = useState(false)
  const form = useForm({
    resolver: zodResolver(isNewAccount ? newAccountSchema : signInSchema),
    defaultValues: { code: '', displayName: '' },
  })

  async function verifyCode({ code, displayName }: z.output<typeof signInSchema>) {
    try {
      await verifyPhoneCode({ phone, code, displayName: isNewAccount ? displayName : undefined })
    } catch (error) {
      if (!hasErrorCode(error, 'display_name_required')) throw error
      setIsNewAccount(true)
    }
  }

  return (
    <FormScreen
      form={form}
      onSubmit={verifyCode}
      getErrorField={(error) => (error.code === 'invalid_code' ? 'code' : error.field)}
      submitLabel={t(isNewAccount ? 'createAccount.submit' : 'code.continue')}
      hasUnsavedChanges={false}
    >
      {isNewAccount ? (
        <FormIntro title={t('createAccount.heading')} message={t('code.newAccountMessage')} />
      ) : (
        <FormIntro title={t('code.phoneHeading')} message={t('code.phoneMessage', { phone })} />
      )}
      <Card>
        <CodeField control={form.control} name="code" />
        {isNewAccount && <DisplayNameField control={form.control} name="displayName" autoFocus />}
      </Card>
      {isNewAccount && <TermsNotice />}
      <ResendCodeButton sendCode={() => requestPhoneCode(phone)} />
    </FormScreen>
  )
}
