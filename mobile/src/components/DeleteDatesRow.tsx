import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useScopedAction } from '@/hooks/useScopedAction'
import { showSnackbar } from '@/stores/snackbarStore'

import { ListRow } from './ListRow'

interface DeleteDatesRowProps {
  /** The namespace whose `delete` texts name the item. */
  namespace: 'events' | 'signUps'
  item: { seriesId?: string }
  onDelete: (scope: Schemas['EditScope']) => Promise<unknown>
}

/** Deletes one date or all upcoming dates of an event or a sign-up after a confirmation, and leaves its screen. */
export function DeleteDatesRow({ namespace, item, onDelete }: DeleteDatesRowProps) {
  const { t } = useTranslation(['events', 'signUps', 'common'])
  const device = useDeviceServices()
  const navigation = useNavigation()
  const runScopedAction = useScopedAction(item)
  const title = t(`${namespace}:delete.action`)

  async function deleteDates(scope: Schemas['EditScope']) {
    const isConfirmed = await device.confirm({
      title: t(`${namespace}:delete.${scope}`),
      message: t(`${namespace}:delete.message`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await onDelete(scope)
    navigation.goBack()
    showSnackbar({ message: t(`${namespace}:delete.done`) })
  }

  return (
    <ListRow
      icon="trash-2"
      tone="error"
      title={title}
      trailing={null}
      onPress={() => runScopedAction(title, deleteDates)}
    />
  )
}
