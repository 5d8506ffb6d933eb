import './nativeModuleMocks'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { notifyManager, onlineManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

import { configureApi } from '@/api/client'
import { hideSnackbar } from '@/stores/snackbarStore'

import { createGroupFixture, createServerConfigFixture, createUserFixture } from './accountFixtures'
import { FAKE_API_URL, fakeApi } from './fakeApi'
import { resetStores } from './restartStores'

configure({ asyncUtilTimeout: 10_000 })
// Query results arrive in timers, outside the `act` scope of the test that caused them.
notifyManager.setNotifyFunction((notify) => act(notify))

beforeEach(async () => {
  resetStores()
  await AsyncStorage.clear()
  hideSnackbar()
  onlineManager.setOnline(true)
  configureApi(FAKE_API_URL, fakeApi.fetch)
  fakeApi.reset()
  fakeApi.respond('get', '/config', createServerConfigFixture())
  fakeApi.respond('get', '/me', createUserFixture())
  fakeApi.respond('get', '/groups', { items: [createGroupFixture()] })
})
