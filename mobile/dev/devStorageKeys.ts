/** The storage keys that hold the state of the fakes. Browser tests write them to localStorage. */
export const devStorageKeys = {
  /** Overrides the address of the dev server. */
  apiUrl: 'cubby-dev.apiUrl',
  /** "denied" makes the camera report a refused permission. */
  cameraPermission: 'cubby-dev.cameraPermission',
  /** "granted" or "denied"; absent means undetermined. */
  pushPermission: 'cubby-dev.pushPermission',
  pushToken: 'cubby-dev.pushToken',
  /** How many of the token's recorded pushes have been delivered. */
  deliveredPushCount: 'cubby-dev.deliveredPushCount',
  /** The JSON data of a push whose tap launches the app. It is consumed by the next launch. */
  launchPush: 'cubby-dev.launchPush',
} as const
