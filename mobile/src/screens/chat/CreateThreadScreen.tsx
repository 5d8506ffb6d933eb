import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useCreateThread } from '@/api/threads'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { createRequiredTextSchema } from '@/components/form/schemas'
import { TextField } from '@/components/form/TextField'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import type { RootScreenProps } from '@/navigation/types'

const threadSchema = z.object({ title: createRequiredTextSchema(60) })

export function CreateThreadScreen({ navigation, route }: RootScreenProps<'CreateThread'>) {
  const { t } = useTranslation('chat')
  const createThread = useCreateThread(route.params.groupId)
  const form = useForm({ defaultValues: { title: '' }, resolver: zodResolver(threadSchema) })
  const threadId = useNewResourceId()

  async function saveThread({ title }: z.infer<typeof threadSchema>) {
    await createThread.mutateAsync({ id: threadId, title })
    navigation.replace('Thread', { threadId })
  }

  return (
    <FormScreen form={form} onSubmit={saveThread} submitLabel={t('form.submit')}>
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.placeholder')}
          hint={t('form.hint')}
          enterKeyHint="done"
          autoFocus
        />
      </Card>
    </FormScreen>
  )
}
