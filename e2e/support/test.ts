import { test as base, expect, type BrowserContext, type Page } from '@playwright/test'

import { devStorageKeys } from '../../mobile/dev/devStorageKeys'
import { Backend, type TestUser } from './backend'
import { appUrl } from './environment'

export interface TestOptions {
  apiUrl: string
}

interface OpenAppOptions {
  /** Starts signed in. Without it, the app starts on Sign in. */
  user?: TestUser
  /** Starts on this group's Home. Without it, a signed-in app starts on the Group Picker. */
  groupId?: string
  /** The link that launches the app, such as a group's `inviteUrl`. */
  url?: string
  /** "granted" registers the device and shows pushes as banners; "firstRun" lets the app ask for the permission. */
  push?: 'granted' | 'denied' | 'firstRun'
  isCameraDenied?: boolean
  /** Installs Playwright's clock at this time. It keeps running from there. */
  time?: Date
  /** The device's locale, such as "es-US". */
  locale?: string
}

interface Fixtures {
  backend: Backend
  /** Launches the app on a new device. Each call returns an independent device. */
  openApp: (options?: OpenAppOptions) => Promise<Page>
}

function createStorage(apiUrl: string, { user, groupId, push, isCameraDenied }: OpenAppOptions) {
  const serializeStore = (state: object) => JSON.stringify({ state, version: 0 })
  const entries = {
    [devStorageKeys.apiUrl]: apiUrl,
    [devStorageKeys.cameraPermission]: isCameraDenied ? 'denied' : undefined,
    [devStorageKeys.pushPermission]: push === 'firstRun' ? undefined : push,
    'cubby.preferences': serializeStore({ language: 'device', hasOfferedPush: push !== 'firstRun' }),
    'cubby.session': user && serializeStore({ session: { token: user.token, userId: user.id }, tokensToRevoke: [] }),
    'cubby.activeGroup': groupId && serializeStore({ activeGroupId: groupId }),
  }
  return Object.entries(entries).flatMap(([name, value]) => (value ? [{ name, value }] : []))
}

export const test = base.extend<Fixtures & TestOptions>({
  apiUrl: ['', { option: true }],

  backend: async ({ apiUrl }, use, testInfo) => {
    const backend = new Backend(apiUrl)
    if (testInfo.project.name === 'clock') await backend.setClockOffset(0)
    await use(backend)
  },

  openApp: async ({ browser, apiUrl, locale }, use) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []

    await use(async (options = {}) => {
      const origins = [{ origin: appUrl, localStorage: createStorage(apiUrl, options) }]
      const context = await browser.newContext({
        locale: options.locale ?? locale,
        storageState: { cookies: [], origins },
      })
      contexts.push(context)
      if (options.time) await context.clock.install({ time: options.time })
      const page = await context.newPage()
      page.on('pageerror', (error) => uncaughtErrors.push(error))
      const registration =
        options.push === 'granted' && options.user && page.waitForResponse('**/me/device', { timeout: 60_000 })
      await Promise.all([page.goto(options.url ?? '/'), registration])
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([])
  },
})

export { expect }
