import { CreateThreadScreen } from '@/screens/chat/CreateThreadScreen'
import { ThreadScreen } from '@/screens/chat/ThreadScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type ChatParamList = {
  Thread: { threadId: string }
  CreateThread: { groupId: string }
}

export function renderChatRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen name="Thread" component={ThreadScreen} options={{ title: t('app:tabs.chat') }} />
      <Stack.Screen
        name="CreateThread"
        component={CreateThreadScreen}
        options={{ ...formScreenOptions, title: t('chat:newTopic') }}
      />
    </>
  )
}
