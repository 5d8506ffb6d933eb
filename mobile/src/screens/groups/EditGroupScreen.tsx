import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useUpdateGroup } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { FormScreen } from '@/components/form/FormScreen'
import { useUploadPhoto } from '@/components/form/photoValue'
import { GroupBoundary } from '@/components/GroupBoundary'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import type { RootScreenProps } from '@/navigation/types'

import { GroupFields } from './GroupFields'
import { groupSchema, type GroupValues } from './groupForm'

export function EditGroupScreen({ route }: RootScreenProps<'EditGroup'>) {
  return <GroupBoundary groupId={route.params.groupId}>{(group) => <EditGroupForm group={group} />}</GroupBoundary>
}

function EditGroupForm({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation(['groups', 'members'])
  const navigation = useNavigation()
  const updateGroup = useUpdateGroup(group.id)
  const uploadPhoto = useUploadPhoto()
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: {
      name: group.name,
      description: group.description,
      privacy: group.privacy,
      photo: group.photoUrl ?? null,
    },
  })

  async function saveGroup({ photo, ...values }: GroupValues) {
    await updateGroup.mutateAsync({ ...values, photoUploadId: await uploadPhoto(photo) })
    navigation.goBack()
  }

  return (
    <FormScreen form={form} onSubmit={saveGroup} submitLabel={t('form.save')}>
      <GroupFields control={form.control} />
      <SectionLabel>{t('form.people')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="user-plus"
          title={t('invite.title')}
          onPress={() => navigation.navigate('Invite', { groupId: group.id })}
        />
        <ListRow
          icon="users"
          title={t('members:title')}
          value={String(group.memberCount)}
          onPress={() => navigation.navigate('Members', { groupId: group.id })}
        />
      </ListCard>
    </FormScreen>
  )
}
