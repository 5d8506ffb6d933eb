import type { Schemas } from '@/api/types'
import { BlockedMembersScreen } from '@/screens/safety/BlockedMembersScreen'
import { CreateReportScreen } from '@/screens/safety/CreateReportScreen'
import { ReportsScreen } from '@/screens/safety/ReportsScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type SafetyParamList = {
  CreateReport: { groupId: string; targetType: Schemas['ReportTargetType']; targetId: string }
  Reports: { groupId: string }
  BlockedMembers: undefined
}

export function renderSafetyRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen
        name="CreateReport"
        component={CreateReportScreen}
        options={{ ...formScreenOptions, title: t('safety:report.title') }}
      />
      <Stack.Screen name="Reports" component={ReportsScreen} options={{ title: t('safety:reports.title') }} />
      <Stack.Screen
        name="BlockedMembers"
        component={BlockedMembersScreen}
        options={{ title: t('profile:blockedMembers') }}
      />
    </>
  )
}
