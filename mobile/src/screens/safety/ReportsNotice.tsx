import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { useReports } from '@/api/safety'
import { Notice } from '@/components/Notice'

/** Tells an admin that `groupId` has unresolved reports, and renders nothing when it has none. */
export function ReportsNotice({ groupId, style }: { groupId: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('safety')
  const navigation = useNavigation()
  const count = useReports(groupId).data?.length ?? 0

  if (count === 0) return null
  return (
    <Notice
      kind="warning"
      icon="flag"
      message={t('reports.notice', { count })}
      onPress={() => navigation.navigate('Reports', { groupId })}
      style={style}
    />
  )
}
