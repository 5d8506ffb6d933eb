import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useChangePassword } from '@/api/account'
import { hasErrorCode } from '@/api/errors'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { PasswordField } from '@/components/form/PasswordField'
import type { RootScreenProps } from '@/navigation/types'
import { NewPasswordField } from '@/screens/auth/credentialFields'
import { currentPasswordSchema, newPasswordSchema } from '@/screens/auth/credentialSchemas'
import { showSnackbar } from '@/stores/snackbarStore'

const schema = z.object({ currentPassword: currentPasswordSchema, password: newPasswordSchema })

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['profile', 'auth'])
  const changePassword = useChangePassword()
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { currentPassword: '', password: '' } })

  async function savePassword(values: z.output<typeof schema>) {
    try {
      await changePassword.mutateAsync(values)
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_credentials')) throw error
      return form.setError('currentPassword', { message: t('password.wrongCurrent') }, { shouldFocus: true })
    }
    showSnackbar({ message: t('password.changed') })
    navigation.goBack()
  }

  return (
    <FormScreen form={form} onSubmit={savePassword} submitLabel={t('password.submit')} footerNote={t('password.note')}>
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField control={form.control} name="password" label={t('auth:newPassword')} />
      </Card>
    </FormScreen>
  )
}
