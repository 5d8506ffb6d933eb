import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGroup } from '@/api/groups'
import type { Invitees } from '@/schedule/eventValues'

import { ChoiceRow } from '../ChoiceRow'
import { HouseholdSheet } from './HouseholdSheet'

interface InviteePickerProps {
  groupId: string
  value: Invitees
  onChange: (value: Invitees) => void
  /** False for another member's event, which only its creator's household can make private. Defaults to true. */
  canBePrivate?: boolean
}

/** The choice among all families, selected families and the user's own, each with who can see the event. */
export function InviteePicker({ groupId, value, onChange, canBePrivate = true }: InviteePickerProps) {
  const { t } = useTranslation('events')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const myHouseholdId = useGroup(groupId).data?.householdId
  const householdIds = value === 'all' ? [] : value
  const isPrivate = canBePrivate && householdIds.length === 1 && householdIds[0] === myHouseholdId
  const hasSelection = householdIds.length > 0 && !isPrivate

  return (
    <>
      <View role="radiogroup" aria-label={t('invitees.heading')}>
        <ChoiceRow
          title={t('invitees.all')}
          subtitle={t('invitees.allHint')}
          isSelected={value === 'all'}
          onPress={() => onChange('all')}
        />
        <ChoiceRow
          title={hasSelection ? t('invitees.selectedCount', { count: householdIds.length }) : t('invitees.selected')}
          subtitle={t('invitees.selectedHint')}
          isSelected={hasSelection}
          onPress={() => setIsSheetOpen(true)}
        />
        {canBePrivate && myHouseholdId && (
          <ChoiceRow
            title={t('invitees.private')}
            subtitle={t('invitees.privateHint')}
            isSelected={isPrivate}
            onPress={() => onChange([myHouseholdId])}
          />
        )}
      </View>
      {isSheetOpen && (
        <HouseholdSheet
          groupId={groupId}
          selectedIds={householdIds}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
