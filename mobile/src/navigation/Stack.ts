import { createNativeStackNavigator } from '@react-navigation/native-stack'

import type { RootParamList } from './types'

/** Its screens must not set `getId`, which reorders the routes. Reordering freezes a native stack on both platforms. */
export const Stack = createNativeStackNavigator<RootParamList>()
