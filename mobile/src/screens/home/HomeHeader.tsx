import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { GroupBanner } from '@/components/GroupBanner'
import { HouseholdPrompt } from '@/components/HouseholdPrompt'
import { Notice } from '@/components/Notice'
import { spacing } from '@/constants/layout'

export function HomeHeader({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const groupId = group.id

  return (
    <View style={styles.header}>
      <GroupBanner
        group={group}
        onEdit={group.role === 'admin' ? () => navigation.navigate('EditGroup', { groupId }) : undefined}
      />
      {group.pendingCount > 0 && (
        <Notice
          icon="user-plus"
          message={t('joinRequests', { count: group.pendingCount })}
          onPress={() => navigation.navigate('Members', { groupId })}
        />
      )}
      <HouseholdPrompt group={group} />
    </View>
  )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.md } })
