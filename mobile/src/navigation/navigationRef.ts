import { createNavigationContainerRef, StackActions } from '@react-navigation/native'

import { setActiveGroupId } from '@/stores/activeGroupStore'

import type { RootParamList, TabParamList } from './types'

export const navigationRef = createNavigationContainerRef<RootParamList>()

/** Makes `groupId` the active group, closes the screens above the tabs and shows `tab`. */
export function openGroupTab(groupId: string, tab: keyof TabParamList = 'Home'): void {
  setActiveGroupId(groupId)
  if (hasTabsRoute()) navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tab }))
  else navigationRef.reset({ routes: [{ name: 'Tabs', params: { screen: tab } }] })
}

/** Makes `groupId` the active group and shows the screen `name` above the tabs and any screens open on them. */
export function openGroupScreen<Name extends keyof RootParamList>(
  groupId: string,
  name: Name,
  params: RootParamList[Name]
): void {
  setActiveGroupId(groupId)
  const topRoute = listRoutes().at(-1)
  if (topRoute?.name === name && JSON.stringify(topRoute.params) === JSON.stringify(params)) return
  if (hasTabsRoute()) navigationRef.dispatch(StackActions.push(name, params))
  else navigationRef.reset({ routes: [{ name: 'Tabs' }, { name, params }] })
}

/** Clears the active group and makes the Group Picker the only screen. */
export function resetToGroupPicker(): void {
  navigationRef.reset({ routes: [{ name: 'GroupPicker' }] })
  setActiveGroupId(null)
}

function hasTabsRoute(): boolean {
  return listRoutes().some((route) => route.name === 'Tabs')
}

function listRoutes() {
  return navigationRef.getRootState()?.routes ?? []
}
