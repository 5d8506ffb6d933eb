import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useCreateGroup } from '@/api/groups'
import { FormScreen } from '@/components/form/FormScreen'
import { useUploadPhoto } from '@/components/form/photoValue'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import { openGroupTab } from '@/navigation/navigationRef'

import { GroupFields } from './GroupFields'
import { groupSchema, type GroupValues } from './groupForm'

export function CreateGroupScreen() {
  const { t } = useTranslation('groups')
  const createGroup = useCreateGroup()
  const uploadPhoto = useUploadPhoto()
  const groupId = useNewResourceId()
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: { name: '', description: '', privacy: 'inviteOnly', photo: null },
  })

  async function saveGroup({ photo, ...values }: GroupValues) {
    const photoUploadId = (await uploadPhoto(photo)) ?? undefined
    const group = await createGroup.mutateAsync({ ...values, id: groupId, photoUploadId })
    openGroupTab(group.id)
  }

  return (
    <FormScreen form={form} onSubmit={saveGroup} submitLabel={t('form.create')} footerNote={t('form.createNote')}>
      <GroupFields control={form.control} />
    </FormScreen>
  )
}
