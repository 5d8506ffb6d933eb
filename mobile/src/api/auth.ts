import { getDeviceRegion } from '@/device/region'
import { getDeviceTimeZone } from '@/device/timeZone'
import { getLanguage } from '@/i18n'
import { startSession } from '@/stores/sessionStore'

import { api, createAuthHeaders, unwrapResponse } from './client'
import type { Schemas } from './types'

// These calls read and change no cached data, so they are plain functions and not query hooks.

export async function register(input: Schemas['RegistrationInput']): Promise<void> {
  applySession(await unwrapResponse(api.POST('/auth/signup', { body: { ...input, ...getDeviceSettings() } })))
}

export async function logIn(body: Schemas['LoginInput']): Promise<void> {
  applySession(await unwrapResponse(api.POST('/auth/login', { body })))
}

export function requestPhoneCode(phone: string): Promise<void> {
  const body = { phone, region: getDeviceRegion(), language: getLanguage() }
  return unwrapResponse(api.POST('/auth/phone/request', { body }))
}

export async function verifyPhoneCode(input: Schemas['PhoneVerificationInput']): Promise<void> {
  const body = { ...input, region: getDeviceRegion(), ...getDeviceSettings() }
  applySession(await unwrapResponse(api.POST('/auth/phone/verify', { body })))
}

export function requestPasswordReset(email: string): Promise<void> {
  return unwrapResponse(api.POST('/auth/password/request', { body: { email } }))
}

export async function resetPassword(body: Schemas['PasswordResetInput']): Promise<void> {
  applySession(await unwrapResponse(api.POST('/auth/password/reset', { body })))
}

export function revokeToken(token: string): Promise<void> {
  return unwrapResponse(api.POST('/auth/logout', { headers: createAuthHeaders(token) }))
}

function applySession({ token, user }: Schemas['Session']): void {
  startSession(token, user.id)
}

function getDeviceSettings() {
  return { timeZone: getDeviceTimeZone(), language: getLanguage() }
}
