import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { hasErrorCode } from '@/api/errors'
import { fetchInvite } from '@/api/invites'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { FormScreen } from '@/components/form/FormScreen'
import { TextField } from '@/components/form/TextField'
import { i18n } from '@/i18n'
import type { RootScreenProps } from '@/navigation/types'

import { INVITE_CODE_LENGTH, parseTypedInvite } from './inviteCode'

const codeSchema = z.object({
  code: z
    .string()
    .transform(parseTypedInvite)
    .pipe(z.string({ error: () => i18n.t('groups:code.invalid', { length: INVITE_CODE_LENGTH }) })),
})

export function JoinWithCodeScreen({ navigation }: RootScreenProps<'JoinWithCode'>) {
  const { t } = useTranslation('groups')
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } })

  async function openInvite({ code }: z.infer<typeof codeSchema>) {
    try {
      // The look-up reports a mistyped code here, where it can be corrected.
      await fetchInvite(code)
      navigation.replace('JoinConfirm', { code })
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_invite')) throw error
      form.setError('code', { message: t('code.unknown') })
    }
  }

  return (
    <FormScreen form={form} onSubmit={openInvite} submitLabel={t('code.continue')} hasUnsavedChanges={false}>
      <EmptyState illustration="groups" title={t('code.heading')} message={t('code.message')} />
      <Card>
        <TextField
          control={form.control}
          name="code"
          label={t('code.label')}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  )
}
