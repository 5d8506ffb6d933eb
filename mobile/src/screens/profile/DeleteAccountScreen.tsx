import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useDeleteAccount } from '@/api/account'
import { isLastAdmin, useGroups } from '@/api/groups'
import type { Schemas } from '@/api/types'
import { FormScreen } from '@/components/form/FormScreen'
import { SwitchField } from '@/components/form/SwitchField'
import { GroupAvatar } from '@/components/GroupAvatar'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { PromoteAdminSheet } from '@/screens/members/PromoteAdminSheet'
import { showSnackbar } from '@/stores/snackbarStore'

export function DeleteAccountScreen() {
  const { t } = useTranslation('profile')
  const device = useDeviceServices()
  const deleteAccount = useDeleteAccount()
  const groupsNeedingAdmin = useGroups().data?.filter(isLastAdmin) ?? []
  const form = useForm({ defaultValues: { deleteContent: false } })

  async function confirmDeletion(values: { deleteContent: boolean }) {
    const isConfirmed = await device.confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteAccount.mutateAsync(values)
    showSnackbar({ message: t('deletion.done') })
  }

  return (
    <FormScreen
      form={form}
      onSubmit={confirmDeletion}
      submitLabel={t('deletion.submit')}
      submitVariant="destructive"
      isSubmitDisabled={groupsNeedingAdmin.length > 0}
      footerNote={t(groupsNeedingAdmin.length > 0 ? 'deletion.blockedNote' : 'deletion.confirmMessage')}
      hasUnsavedChanges={false}
    >
      {groupsNeedingAdmin.length > 0 && <LastAdminStep groups={groupsNeedingAdmin} />}
      <SectionLabel>{t('deletion.effects')}</SectionLabel>
      <ListCard>
        <ListRow icon="user-x" title={t('deletion.profile.title')} subtitle={t('deletion.profile.detail')} />
        <ListRow icon="calendar" title={t('deletion.replies.title')} subtitle={t('deletion.replies.detail')} />
        <ListRow icon="message-circle" title={t('deletion.posts.title')} subtitle={t('deletion.posts.detail')} />
      </ListCard>
      <ListCard>
        <SwitchField control={form.control} name="deleteContent" label={t('deletion.deleteContent')} />
      </ListCard>
    </FormScreen>
  )
}

function LastAdminStep({ groups }: { groups: Schemas['Group'][] }) {
  const { t } = useTranslation('profile')
  const [selectedGroup, setSelectedGroup] = useState<Schemas['Group']>()
  const closeSheet = () => setSelectedGroup(undefined)

  return (
    <>
      <Notice kind="warning" message={t('deletion.lastAdmin', { count: groups.length })} />
      <ListCard>
        {groups.map((group) => (
          <ListRow
            key={group.id}
            leading={<GroupAvatar group={group} size={40} />}
            title={group.name}
            subtitle={t('deletion.chooseAdmin')}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ListCard>
      {selectedGroup && (
        <PromoteAdminSheet group={selectedGroup} isVisible onClose={closeSheet} onPromoted={closeSheet} />
      )}
    </>
  )
}
