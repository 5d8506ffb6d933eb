import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'

export function EmptyFeed({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const groupId = group.id

  if (group.role !== 'admin') {
    return (
      <EmptyState illustration="calendar" title={t('empty.title')} message={t('empty.memberMessage')}>
        <Button
          label={t('empty.writePost')}
          icon="edit-3"
          variant="tonal"
          onPress={() => navigation.navigate('PostComposer', { groupId })}
        />
      </EmptyState>
    )
  }
  return (
    <EmptyState illustration="calendar" title={t('empty.title')} message={t('empty.adminMessage')}>
      <Button label={t('empty.invite')} icon="user-plus" onPress={() => navigation.navigate('Invite', { groupId })} />
      <Button
        label={t('empty.addSchedule')}
        icon="calendar"
        variant="tonal"
        onPress={() => navigation.navigate('EventForm', { groupId })}
      />
    </EmptyState>
  )
}
