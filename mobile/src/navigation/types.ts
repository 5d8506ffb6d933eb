import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { i18n } from '@/i18n'

import type { AccountParamList } from './routes/accountRoutes'
import type { AuthParamList } from './routes/authRoutes'
import type { ChatParamList } from './routes/chatRoutes'
import type { EventParamList } from './routes/eventRoutes'
import type { GroupParamList } from './routes/groupRoutes'
import type { PostParamList } from './routes/postRoutes'
import type { SafetyParamList } from './routes/safetyRoutes'
import type { ScanParamList } from './routes/scanRoutes'
import type { SignUpParamList } from './routes/signUpRoutes'

export type TabParamList = {
  Home: undefined
  Schedule: undefined
  Chat: undefined
  Directory: undefined
  Profile: undefined
}

/** Every route of the stack. Each feature declares its routes beside their screens, in `routes/`. */
export type RootParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AuthParamList &
  AccountParamList &
  GroupParamList &
  EventParamList &
  SignUpParamList &
  PostParamList &
  ChatParamList &
  SafetyParamList &
  ScanParamList

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>

/** The `t` of the routes files. Keys name their namespace, as in "events:title". */
export type RoutesTranslate = typeof i18n.t

type AppParamList = RootParamList

declare global {
  // Types `useNavigation()` without a type argument, as React Navigation documents.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
