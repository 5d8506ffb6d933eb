import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useMembers, useSetMemberRole } from '@/api/members'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { ChoiceRow } from '@/components/ChoiceRow'
import { Notice } from '@/components/Notice'
import { PersonAvatar } from '@/components/PersonAvatar'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SearchField } from '@/components/SearchField'
import { Sheet } from '@/components/Sheet'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { createSearchMatcher } from '@/i18n/search'

const MIN_SEARCHABLE_COUNT = 8

interface PromoteAdminSheetProps {
  group: Schemas['Group']
  isVisible: boolean
  onClose: () => void
  /** Called after the group's new admin count is in the cache. */
  onPromoted: () => void
}

/** The step that a group's last admin takes before leaving it or deleting their account. */
export function PromoteAdminSheet({ group, isVisible, onClose, onPromoted }: PromoteAdminSheetProps) {
  const { t } = useTranslation('members')
  const membersQuery = useMembers(group.id)
  const setMemberRole = useSetMemberRole(group.id)
  const [selectedUserId, setSelectedUserId] = useState<string>()
  const [search, setSearch] = useState('')
  const isMatch = createSearchMatcher(search)
  const candidates = (membersQuery.data ?? []).filter(({ status, role }) => status === 'active' && role === 'member')
  const matches = candidates.filter(({ user, householdName }) => isMatch(`${user.displayName} ${householdName}`))

  function promoteMember() {
    if (selectedUserId)
      setMemberRole.mutate({ userId: selectedUserId, role: 'admin' }, { onSuccess: () => onPromoted() })
  }

  // The header scrolls with the list, because in large text it is taller than the sheet.
  const header = (
    <View style={styles.header}>
      <Text variant="secondary">{t('lastAdmin.message', { name: group.name })}</Text>
      {candidates.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('lastAdmin.search')} value={search} onChangeText={setSearch} />
      )}
    </View>
  )

  const footer = (
    <>
      {setMemberRole.error && <Notice kind="error" message={getErrorMessage(setMemberRole.error)} />}
      <Button
        label={t('lastAdmin.confirm')}
        size="large"
        isDisabled={!selectedUserId}
        isLoading={setMemberRole.isPending}
        onPress={promoteMember}
      />
    </>
  )

  return (
    <Sheet
      title={t('lastAdmin.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={footer}
      hasList={membersQuery.data !== undefined}
    >
      <QueryBoundary query={membersQuery}>
        {() => (
          <FlatList
            role="radiogroup"
            aria-label={t('lastAdmin.title')}
            data={matches}
            keyExtractor={({ user }) => user.id}
            renderItem={({ item: { user, householdName } }) => (
              <ChoiceRow
                leading={<PersonAvatar person={user} />}
                title={user.displayName}
                subtitle={householdName}
                isSelected={user.id === selectedUserId}
                onPress={() => setSelectedUserId(user.id)}
              />
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={<Text variant="secondary">{t('lastAdmin.noMatch')}</Text>}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryBoundary>
    </Sheet>
  )
}

const styles = StyleSheet.create({ header: { gap: spacing.md, marginBottom: spacing.sm } })
