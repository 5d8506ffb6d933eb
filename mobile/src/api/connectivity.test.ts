import { onlineManager } from '@tanstack/react-query'
import { DeviceEventEmitter, NativeModules } from 'react-native'

import { configureConnectivity } from './connectivity'

/** What Android reports for a network that fails the system's own internet check. */
const UNVALIDATED_STATE = { type: 'wifi', isConnected: true, isInternetReachable: false }
const PROBE_INTERVAL_MS = 60_000

// NetInfo's own JavaScript runs here, above jest-expo's mock of its native module.
jest.unmock('@react-native-community/netinfo')

const fetchProbe = jest.fn()

async function emitNativeState(state: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)
  await jest.advanceTimersByTimeAsync(0)
}

beforeEach(async () => {
  jest.useFakeTimers()
  Object.assign(globalThis, { fetch: fetchProbe.mockResolvedValue({ ok: true }) })
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(UNVALIDATED_STATE)
  configureConnectivity()
  await jest.advanceTimersByTimeAsync(0)
})

afterEach(() => jest.useRealTimers())

it("is online on a network that fails the system's check but reaches the server", async () => {
  await emitNativeState(UNVALIDATED_STATE)

  expect(onlineManager.isOnline()).toBe(true)
})

it('is offline when the server stops answering', async () => {
  fetchProbe.mockRejectedValue(new TypeError('connection lost'))

  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS)

  expect(onlineManager.isOnline()).toBe(false)
})

it('is offline without a network', async () => {
  await emitNativeState({ type: 'none', isConnected: false, isInternetReachable: false })

  expect(onlineManager.isOnline()).toBe(false)
})
