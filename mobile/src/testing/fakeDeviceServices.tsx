import type { DateTimePickerProps, DeviceServices, PushService } from '@/device/DeviceServices'

export type FakeDeviceServices = jest.MockedObjectDeep<DeviceServices>

function createFakePushService(): PushService {
  return {
    getPermission: jest.fn(async () => 'granted' as const),
    requestPermission: jest.fn(async () => 'granted' as const),
    getToken: jest.fn(async () => ({ platform: 'ios' as const, pushToken: 'push-token' })),
    unregister: jest.fn(async () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
    setForegroundFilter: jest.fn(),
  }
}

/** Every service is a Jest mock. By default the user confirms each dialog and cancels each picker. */
export function createFakeDeviceServices(): FakeDeviceServices {
  const deviceServices: DeviceServices = {
    OverlayHost: () => null,
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
    showAlert: jest.fn(async () => {}),
    confirm: jest.fn(async () => true),
    showActionSheet: jest.fn(),
    pickPhotos: jest.fn(async () => ({ status: 'cancelled' as const })),
    pickDocuments: jest.fn(async () => []),
    uploadFile: jest.fn(() => Promise.reject(new Error('uploadFile has no mocked response'))),
    openRemoteFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    sharePngImage: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openMaps: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    composeMail: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    push: createFakePushService(),
  }
  return jest.mocked(deviceServices)
}

/** Runs the action named `label` of the latest action sheet. Call it inside `act`. */
export function chooseSheetAction(device: FakeDeviceServices, label: string): void {
  const action = device.showActionSheet.mock.lastCall?.[0].actions.find((candidate) => candidate.label === label)
  if (!action) throw new Error(`latest action sheet has no action ${JSON.stringify(label)}`)
  action.onPress()
}
