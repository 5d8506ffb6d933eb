import { goBack, pressDialogButton } from '../support/device'
import { expect, test } from '../support/test'
import { captureScreen } from './captureScreen'

test('auth', async ({ openApp }) => {
  const page = await openApp()
  await page.getByRole('radio', { name: 'Phone' }).waitFor()
  await captureScreen(page, 'auth-sign-in')

  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.com')
  await page.getByLabel('Password', { exact: true }).fill('not the password')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'auth-sign-in-error')

  await page.getByRole('button', { name: 'Forgot password?' }).click()
  await captureScreen(page, 'auth-forgot-password')
  await page.getByRole('button', { name: 'Email me a code' }).click()
  await page.getByRole('heading', { name: 'Check your email' }).waitFor()
  await captureScreen(page, 'auth-reset-password')
  await goBack(page)
  await goBack(page)

  await page.getByRole('button', { name: 'Create an account' }).click()
  await captureScreen(page, 'auth-create-account')
  await page.getByRole('textbox', { name: 'Email' }).fill('dana@')
  await page.getByRole('button', { name: 'Create account' }).click()
  await captureScreen(page, 'auth-create-account-errors')
  await goBack(page)
  await pressDialogButton(page, 'Discard')

  await page.getByRole('radio', { name: 'Phone' }).click()
  await captureScreen(page, 'auth-sign-in-phone')
  await page.getByLabel('Phone number').fill('(202) 555-0143')
  await page.getByRole('button', { name: 'Text me a code' }).click()
  await page.getByLabel('Six-digit code').fill('482913')
  await captureScreen(page, 'auth-phone-code')
})
