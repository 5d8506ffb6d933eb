import { EditHouseholdScreen } from '@/screens/directory/EditHouseholdScreen'
import { CreateGroupScreen } from '@/screens/groups/CreateGroupScreen'
import { EditGroupScreen } from '@/screens/groups/EditGroupScreen'
import { GroupPickerScreen } from '@/screens/groups/GroupPickerScreen'
import { HouseholdInviteScreen } from '@/screens/groups/HouseholdInviteScreen'
import { InviteScreen } from '@/screens/groups/InviteScreen'
import { JoinConfirmScreen } from '@/screens/groups/JoinConfirmScreen'
import { JoinWithCodeScreen } from '@/screens/groups/JoinWithCodeScreen'
import { PendingApprovalScreen } from '@/screens/groups/PendingApprovalScreen'
import { MembersScreen } from '@/screens/members/MembersScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type GroupParamList = {
  GroupPicker: undefined
  CreateGroup: undefined
  EditGroup: { groupId: string }
  Invite: { groupId: string }
  JoinWithCode: undefined
  JoinConfirm: { code: string }
  PendingApproval: { groupId: string }
  EditHousehold: { groupId: string }
  HouseholdInvite: { groupId: string }
  Members: { groupId: string }
}

export function renderGroupRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen name="GroupPicker" component={GroupPickerScreen} options={{ title: t('groups:picker.title') }} />
      <Stack.Screen name="Invite" component={InviteScreen} options={{ title: t('groups:invite.title') }} />
      <Stack.Screen name="JoinWithCode" component={JoinWithCodeScreen} options={{ title: t('groups:code.title') }} />
      <Stack.Screen name="JoinConfirm" component={JoinConfirmScreen} options={{ title: t('groups:join.title') }} />
      <Stack.Screen
        name="PendingApproval"
        component={PendingApprovalScreen}
        options={{ title: t('groups:pending.title') }}
      />
      <Stack.Screen
        name="HouseholdInvite"
        component={HouseholdInviteScreen}
        options={{ title: t('directory:adult.title') }}
      />
      <Stack.Screen name="Members" component={MembersScreen} options={{ title: t('members:title') }} />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen
          name="CreateGroup"
          component={CreateGroupScreen}
          options={{ title: t('groups:form.createTitle') }}
        />
        <Stack.Screen name="EditGroup" component={EditGroupScreen} options={{ title: t('groups:form.editTitle') }} />
        <Stack.Screen
          name="EditHousehold"
          component={EditHouseholdScreen}
          options={{ title: t('directory:form.title') }}
        />
      </Stack.Group>
    </>
  )
}
