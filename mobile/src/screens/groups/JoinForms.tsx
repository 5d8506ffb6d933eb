import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useHouseholdSuggestion } from '@/api/households'
import { useAcceptInvite } from '@/api/invites'
import type { Schemas } from '@/api/types'
import { Avatar } from '@/components/Avatar'
import { FormScreen } from '@/components/form/FormScreen'
import { GroupBanner } from '@/components/GroupBanner'
import { HouseholdFields } from '@/components/household/HouseholdFields'
import {
  createHouseholdInput,
  createHouseholdValues,
  householdSchema,
  type HouseholdValues,
} from '@/components/household/householdForm'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SectionLabel } from '@/components/SectionLabel'
import { Skeleton, SkeletonFields, SkeletonScreen } from '@/components/Skeleton'
import { radii } from '@/constants/layout'

import { useEnterGroup } from './useEnterGroup'

interface JoinFormProps {
  code: string
  invite: Schemas['Invite']
}

/** Joins with a new household, prefilled from the user's previous group. */
export function JoinWithHouseholdForm(props: JoinFormProps) {
  const suggestionQuery = useHouseholdSuggestion()

  return (
    <QueryBoundary query={suggestionQuery} skeleton={<JoinSkeleton />}>
      {(suggestion) => <HouseholdForm suggestion={suggestion} {...props} />}
    </QueryBoundary>
  )
}

function HouseholdForm({ code, invite, suggestion }: JoinFormProps & { suggestion: Schemas['HouseholdInput'] }) {
  const { t } = useTranslation('groups')
  const { joinGroup, ...footerProps } = useJoin({ code, invite })
  const form = useForm<HouseholdValues>({
    resolver: zodResolver(householdSchema),
    defaultValues: createHouseholdValues(suggestion),
  })

  return (
    <FormScreen
      form={form}
      onSubmit={(values) => joinGroup(createHouseholdInput(values))}
      getErrorField={(error) => error.field?.replace(/^household\./, '')}
      {...footerProps}
    >
      <InviteBanner invite={invite} />
      <Notice message={t('join.secondAdultHint')} />
      <HouseholdFields control={form.control} />
    </FormScreen>
  )
}

/** Joins the existing household that issued the code. */
export function JoinAsAdultForm({ code, invite }: JoinFormProps) {
  const { t } = useTranslation('groups')
  const { joinGroup, ...footerProps } = useJoin({ code, invite })
  const form = useForm()
  const { householdName = '' } = invite

  return (
    <FormScreen form={form} onSubmit={() => joinGroup()} {...footerProps}>
      <InviteBanner invite={invite} />
      <SectionLabel>{t('join.joinAs')}</SectionLabel>
      <ListCard>
        <ListRow
          leading={<Avatar name={householdName} maxInitials={1} size={46} />}
          title={householdName}
          subtitle={t('join.householdMessage')}
        />
      </ListCard>
    </FormScreen>
  )
}

export function JoinSkeleton() {
  return (
    <SkeletonScreen>
      <Skeleton height={104} radius={radii.card} />
      <SkeletonFields />
    </SkeletonScreen>
  )
}

function InviteBanner({ invite }: Pick<JoinFormProps, 'invite'>) {
  const { groupId: id, groupName: name, description, photoUrl } = invite

  return <GroupBanner group={{ id, name, description, photoUrl }} />
}

function useJoin({ code, invite }: JoinFormProps) {
  const { t } = useTranslation('groups')
  const acceptInvite = useAcceptInvite(code)
  const enterGroup = useEnterGroup()

  return {
    joinGroup: async (household?: Schemas['HouseholdInput']) =>
      enterGroup(await acceptInvite.mutateAsync({ household })),
    submitLabel: t(invite.requiresApproval ? 'join.request' : 'join.submit'),
    footerNote: invite.requiresApproval ? t('join.approvalNote') : undefined,
  }
}
