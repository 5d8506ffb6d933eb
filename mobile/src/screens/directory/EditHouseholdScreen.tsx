import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useGroup } from '@/api/groups'
import { useHouseholdSuggestion, useMyHousehold, useUpdateMyHousehold } from '@/api/households'
import type { Schemas } from '@/api/types'
import { FormScreen } from '@/components/form/FormScreen'
import { HouseholdFields } from '@/components/household/HouseholdFields'
import {
  createHouseholdInput,
  createHouseholdValues,
  householdSchema,
  type HouseholdValues,
} from '@/components/household/householdForm'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { PersonAvatar } from '@/components/PersonAvatar'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonFields, SkeletonScreen } from '@/components/Skeleton'
import type { RootScreenProps } from '@/navigation/types'
import { showSnackbar } from '@/stores/snackbarStore'

export function EditHouseholdScreen({ route }: RootScreenProps<'EditHousehold'>) {
  const { t } = useTranslation('groups')
  const { groupId } = route.params
  const householdQuery = useMyHousehold(groupId)

  return (
    <QueryBoundary
      query={householdQuery}
      skeleton={
        <SkeletonScreen>
          <SkeletonFields />
        </SkeletonScreen>
      }
      notFoundTitle={t('notFound')}
    >
      {(household) => <EditHouseholdForm groupId={groupId} household={household} />}
    </QueryBoundary>
  )
}

function EditHouseholdForm({ groupId, household }: { groupId: string; household: Schemas['Household'] }) {
  const { t } = useTranslation('directory')
  const navigation = useNavigation()
  const updateHousehold = useUpdateMyHousehold(groupId)
  // A group's creator starts with a placeholder household.
  const isPlaceholder = useGroup(groupId).data?.isHouseholdComplete === false
  const suggestion = useHouseholdSuggestion(isPlaceholder).data
  const initialHousehold = isPlaceholder && suggestion ? suggestion : household
  const form = useForm<HouseholdValues>({
    resolver: zodResolver(householdSchema),
    defaultValues: createHouseholdValues(initialHousehold),
  })
  const { isDirty } = form.formState
  const followHousehold = useEffectEvent((latestHousehold: Schemas['HouseholdInput']) => {
    if (!isDirty) form.reset(createHouseholdValues(latestHousehold))
  })

  // The first render may use a cached household that the other adult has changed since.
  useEffect(() => followHousehold(initialHousehold), [initialHousehold])

  async function saveHousehold(values: HouseholdValues) {
    await updateHousehold.mutateAsync(createHouseholdInput(values))
    showSnackbar({ message: t('form.saved') })
    navigation.goBack()
  }

  return (
    <FormScreen form={form} onSubmit={saveHousehold} submitLabel={t('form.save')}>
      <HouseholdFields control={form.control} />
      <SectionLabel>{t('form.adults')}</SectionLabel>
      <ListCard>
        {household.adults.map((adult) => (
          <ListRow key={adult.id} leading={<PersonAvatar person={adult} />} title={adult.displayName} />
        ))}
        <ListRow
          icon="user-plus"
          title={t('adult.title')}
          subtitle={t('adult.hint')}
          onPress={() => navigation.navigate('HouseholdInvite', { groupId })}
        />
      </ListCard>
    </FormScreen>
  )
}
