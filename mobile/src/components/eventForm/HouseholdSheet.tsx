import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useHouseholds } from '@/api/households'
import { formatList } from '@/i18n/format'
import { searchHouseholds } from '@/screens/directory/householdList'

import { Avatar } from '../Avatar'
import { Button } from '../Button'
import { ChoiceRow } from '../ChoiceRow'
import { ExpandableRows } from '../ExpandableRows'
import { QueryBoundary } from '../QueryBoundary'
import { SearchField } from '../SearchField'
import { Sheet } from '../Sheet'
import { SkeletonList } from '../Skeleton'
import { Text } from '../Text'

interface HouseholdSheetProps {
  groupId: string
  selectedIds: string[]
  onChange: (selectedIds: string[]) => void
  onClose: () => void
}

/** A searchable checklist of a group's households. Open for as long as it is mounted. */
export function HouseholdSheet({ groupId, selectedIds, onChange, onClose }: HouseholdSheetProps) {
  const { t } = useTranslation(['events', 'common'])
  const [search, setSearch] = useState('')
  const householdsQuery = useHouseholds(groupId)
  const matchingHouseholds = searchHouseholds(householdsQuery.data ?? [], search)

  function toggleHousehold(householdId: string) {
    const otherIds = selectedIds.filter((id) => id !== householdId)
    onChange(selectedIds.includes(householdId) ? otherIds : [...otherIds, householdId])
  }

  return (
    <Sheet
      title={t('invitees.choose')}
      isVisible
      onClose={onClose}
      footer={<Button label={t('common:done')} size="large" onPress={onClose} />}
    >
      <SearchField label={t('invitees.search')} value={search} onChangeText={setSearch} />
      <QueryBoundary query={householdsQuery} skeleton={<SkeletonList count={3} leading="avatar" />}>
        {() =>
          matchingHouseholds.length === 0 ? (
            <Text variant="secondary">{t('invitees.noMatch')}</Text>
          ) : (
            <ExpandableRows
              items={matchingHouseholds}
              initialCount={30}
              renderRow={(household) => (
                <ChoiceRow
                  key={household.id}
                  role="checkbox"
                  leading={<Avatar id={household.id} name={household.name} maxInitials={1} />}
                  title={household.name}
                  subtitle={formatList(household.children.map((child) => child.name))}
                  isSelected={selectedIds.includes(household.id)}
                  onPress={() => toggleHousehold(household.id)}
                />
              )}
            />
          )
        }
      </QueryBoundary>
    </Sheet>
  )
}
