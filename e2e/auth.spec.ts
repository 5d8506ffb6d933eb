import { randomInt } from 'node:crypto'

import type { Page } from '@playwright/test'

import { createUniqueEmail, TEST_PASSWORD, type Backend } from './support/backend'
import { setAirplaneMode } from './support/device'
import { expect, test } from './support/test'

const EMPTY_GROUP_PICKER = 'Create a group or open an invite link'

async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

async function enterSentCode(
  page: Page,
  backend: Backend,
  channel: 'sms' | 'emails',
  recipient: string
): Promise<void> {
  await expect.poll(() => backend.findCode(channel, recipient)).toBeDefined()
  await page.getByLabel('Six-digit code').fill(String(await backend.findCode(channel, recipient)))
}

test('a new account stays signed in after a restart', async ({ openApp }) => {
  const page = await openApp()
  await page.getByRole('button', { name: 'Create an account' }).click()
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Whitfield')
  await page.getByRole('textbox', { name: 'Email' }).fill(createUniqueEmail())
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD)
  await page.getByRole('button', { name: 'Create account' }).click()
  await expect(page.getByText(EMPTY_GROUP_PICKER)).toBeVisible()

  await page.reload()

  await expect(page.getByText(EMPTY_GROUP_PICKER)).toBeVisible()
})

test('a wrong password shows the reason and keeps the email', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp()

  await submitSignIn(page, user.email, 'not the password')

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.')
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(user.email)
})

test('signing in without a connection shows "Try again"', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp()
  await page.getByRole('button', { name: 'Sign in' }).waitFor()
  await setAirplaneMode(page, true)

  await submitSignIn(page, user.email, TEST_PASSWORD)

  await expect(page.getByRole('alert')).toContainText('Try again')
})

test('a new phone number creates an account with the texted code and a name', async ({ backend, openApp }) => {
  const lineNumber = randomInt(1000, 10_000)
  const page = await openApp()
  await page.getByRole('radio', { name: 'Phone' }).click()
  await page.getByLabel('Phone number').fill(`(202) 555-${lineNumber}`)
  await page.getByRole('button', { name: 'Text me a code' }).click()

  await enterSentCode(page, backend, 'sms', `+1202555${lineNumber}`)
  await page.getByRole('button', { name: 'Continue' }).click()
  await page.getByRole('textbox', { name: 'Your name' }).fill('Marcus Okafor')
  await page.getByRole('button', { name: 'Create account' }).click()

  await expect(page.getByText(EMPTY_GROUP_PICKER)).toBeVisible()
})

test('the emailed code sets a new password and signs in', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp()
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email)
  await page.getByRole('button', { name: 'Forgot password?' }).click()
  await page.getByRole('button', { name: 'Email me a code' }).click()

  await enterSentCode(page, backend, 'emails', user.email)
  await page.getByLabel('New password').fill('a brand new password')
  await page.getByRole('button', { name: 'Save and sign in' }).click()

  await expect(page.getByText(EMPTY_GROUP_PICKER)).toBeVisible()
  expect((await backend.logIn(user.email, 'a brand new password')).id).toBe(user.id)
})

test('a session that is revoked elsewhere returns to Sign in', async ({ backend, openApp }) => {
  const user = await backend.createUser()
  const page = await openApp({ user })
  await expect(page.getByText(EMPTY_GROUP_PICKER)).toBeVisible()

  await user.api.POST('/auth/logout')

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible()
})
