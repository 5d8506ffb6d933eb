import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'

import { ListCard } from './ListCard'
import { ListRow } from './ListRow'

/** Asks a group's creator to complete their household. It renders nothing once they have. */
export function HouseholdPrompt({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation('directory')
  const navigation = useNavigation()

  if (group.isHouseholdComplete) return null
  return (
    <ListCard>
      <ListRow
        icon="smile"
        tone="warning"
        title={t('prompt.title')}
        subtitle={t('prompt.message')}
        onPress={() => navigation.navigate('EditHousehold', { groupId: group.id })}
      />
    </ListCard>
  )
}
