import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useReports } from '@/api/safety'
import { ListRow } from '@/components/ListRow'

/** The admin's link to the Reports screen, with the count of unresolved reports. */
export function ReportsRow({ groupId }: { groupId: string }) {
  const { t } = useTranslation('safety')
  const navigation = useNavigation()
  const count = useReports(groupId).data?.length ?? 0

  return (
    <ListRow
      icon="flag"
      tone={count > 0 ? 'warning' : 'primary'}
      title={t('reports.title')}
      value={count > 0 ? t('reports.count', { count }) : undefined}
      onPress={() => navigation.navigate('Reports', { groupId })}
    />
  )
}
