import { screen, userEvent, waitFor } from '@testing-library/react-native'

import { getSessionToken } from '@/stores/sessionStore'
import { createServerConfigFixture, createUserFixture } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'

import { SignInScreen } from './SignInScreen'

async function submitSignIn(email: string): Promise<void> {
  renderScreen('SignIn', SignInScreen, undefined, { isSignedIn: false })
  await screen.findByRole('button', { name: 'Forgot password?' })
  await userEvent.paste(screen.getByLabelText('Email'), email)
  await userEvent.paste(screen.getByLabelText('Password'), 'correct horse')
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }))
}

it('starts a session with the trimmed email', async () => {
  fakeApi.respond('post', '/auth/login', { token: 'new-token', user: createUserFixture() })

  await submitSignIn(' dana@example.com ')

  await waitFor(() => expect(getSessionToken()).toBe('new-token'))
  expect(fakeApi.listRequests('post', '/auth/login')[0]?.body).toEqual({
    email: 'dana@example.com',
    password: 'correct horse',
  })
})

it('rejects an incomplete email without a request', async () => {
  await submitSignIn('dana@')

  expect(await screen.findByText('Enter an email like you@example.com')).toBeOnTheScreen()
  expect(fakeApi.listRequests('post', '/auth/login')).toEqual([])
})

it('shows "Try again" and starts no session when the server is unreachable', async () => {
  fakeApi.dropConnection('post', '/auth/login')

  await submitSignIn('dana@example.com')

  expect(await screen.findByText(/Try again/)).toBeOnTheScreen()
  expect(getSessionToken()).toBeUndefined()
})

it('hides phone sign-in when the server has no SMS gateway', async () => {
  fakeApi.respond('get', '/config', createServerConfigFixture({ isPhoneSignInEnabled: false }))

  renderScreen('SignIn', SignInScreen, undefined, { isSignedIn: false })

  await screen.findByRole('button', { name: 'Forgot password?' })
  expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull()
})
