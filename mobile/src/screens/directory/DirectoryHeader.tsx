import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { compactMaxFontScale, spacing } from '@/constants/layout'
import { ReportsNotice } from '@/screens/safety/ReportsNotice'

interface DirectoryHeaderProps {
  group: Schemas['Group']
  householdCount: number
}

export function DirectoryHeader({ group, householdCount }: DirectoryHeaderProps) {
  const { t } = useTranslation(['directory', 'common', 'members'])
  const navigation = useNavigation()
  const openMembers = () => navigation.navigate('Members', { groupId: group.id })

  return (
    <View>
      {group.pendingCount > 0 && (
        <Notice
          kind="warning"
          icon="user-plus"
          message={t('members:pending', { count: group.pendingCount })}
          onPress={openMembers}
          style={styles.notice}
        />
      )}
      {group.role === 'admin' && <ReportsNotice groupId={group.id} style={styles.notice} />}
      <View style={styles.row}>
        <SectionLabel style={styles.count}>{t('common:householdCount', { count: householdCount })}</SectionLabel>
        <View style={styles.row}>
          {group.role === 'admin' && (
            <Button
              label={t('inviteShort')}
              icon="user-plus"
              variant="text"
              size="compact"
              maxFontScale={compactMaxFontScale}
              onPress={() => navigation.navigate('Invite', { groupId: group.id })}
            />
          )}
          <Button
            label={t('members:title')}
            icon="users"
            variant="text"
            size="compact"
            maxFontScale={compactMaxFontScale}
            onPress={openMembers}
          />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  count: { flexGrow: 1, marginVertical: spacing.sm },
})
