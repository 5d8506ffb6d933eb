import { SignUpDetailScreen } from '@/screens/signUps/SignUpDetailScreen'
import { SignUpFormScreen } from '@/screens/signUps/SignUpFormScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type SignUpParamList = {
  SignUpDetail: { signUpId: string }
  /** Edits `signUpId`, or without it creates a sign-up, linked to `eventId` or on `date` if given. */
  SignUpForm: { groupId: string; signUpId?: string; eventId?: string; date?: string }
}

export function renderSignUpRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen name="SignUpDetail" component={SignUpDetailScreen} options={{ title: t('signUps:detail.title') }} />
      <Stack.Group screenOptions={formScreenOptions}>
        <Stack.Screen
          name="SignUpForm"
          component={SignUpFormScreen}
          options={({ route }) => ({
            title: t(route.params.signUpId ? 'signUps:form.editTitle' : 'signUps:form.createTitle'),
          })}
        />
      </Stack.Group>
    </>
  )
}
