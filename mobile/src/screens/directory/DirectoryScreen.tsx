import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useActiveGroup } from '@/api/groups'
import { useHouseholds } from '@/api/households'
import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { QueryBoundary } from '@/components/QueryBoundary'
import { CardSeparator, Screen } from '@/components/Screen'
import { SearchField } from '@/components/SearchField'
import { SkeletonList } from '@/components/Skeleton'
import { screenMargin, spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'

import { DirectoryHeader } from './DirectoryHeader'
import { HouseholdCard } from './HouseholdCard'
import { listDirectoryEntries, searchHouseholds } from './householdList'

export function DirectoryScreen() {
  const group = useActiveGroup()

  return <Screen>{group && <Directory key={group.id} group={group} />}</Screen>
}

function Directory({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('directory')
  const navigation = useNavigation()
  const householdsQuery = useHouseholds(group.id)
  const refreshControl = useRefreshControl(householdsQuery.refetch)
  const [search, setSearch] = useState('')
  const matches = searchHouseholds(listDirectoryEntries(householdsQuery.data ?? [], group.householdId), search)
  const editHousehold = () => navigation.navigate('EditHousehold', { groupId: group.id })

  return (
    <QueryBoundary query={householdsQuery} skeleton={<SkeletonList leading="avatar" hasButtons />}>
      {(households) => (
        <>
          <View style={styles.search}>
            <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          </View>
          <FlashList
            data={matches}
            keyExtractor={(household) => household.id}
            renderItem={({ item }) => (
              <HouseholdCard household={item} onEdit={item.id === group.householdId ? editHousehold : undefined} />
            )}
            ItemSeparatorComponent={CardSeparator}
            ListHeaderComponent={<DirectoryHeader group={group} householdCount={matches.length} />}
            ListEmptyComponent={
              <EmptyState
                illustration="search"
                title={t('noResults', { search: search.trim() })}
                message={t('noResultsMessage')}
              />
            }
            ListFooterComponent={households.length === 1 && search === '' ? <InvitePrompt group={group} /> : null}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        </>
      )}
    </QueryBoundary>
  )
}

function InvitePrompt({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('directory')
  const navigation = useNavigation()

  return (
    <EmptyState illustration="directory" title={t('onlyYou')} message={t('onlyYouMessage')}>
      {group.role === 'admin' && (
        <Button
          label={t('invite')}
          icon="user-plus"
          onPress={() => navigation.navigate('Invite', { groupId: group.id })}
        />
      )}
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  search: { padding: screenMargin, paddingBottom: spacing.xs },
  list: { paddingHorizontal: screenMargin, paddingBottom: spacing.xl },
})
