import { z } from 'zod'

import { createRequiredTextSchema } from '@/components/form/schemas'
import { i18n } from '@/i18n'

const CODE_LENGTH = 6

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_BYTES = 72
const MIN_PHONE_DIGIT_COUNT = 7

export const displayNameSchema = createRequiredTextSchema(60, () => i18n.t('errors:codes.display_name_required'))

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: () => i18n.t('errors:codes.invalid_email') }))

/** Catches an incomplete number only; the server parses it. */
export const phoneSchema = createRequiredTextSchema(40, () => i18n.t('errors:codes.invalid_phone')).refine(
  (phone) => phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  { error: () => i18n.t('errors:codes.invalid_phone') }
)

export const currentPasswordSchema = z.string().min(1, { error: () => i18n.t('auth:passwordRequired') })

export const newPasswordSchema = z
  .string()
  .refine((password) => Array.from(password).length >= MIN_PASSWORD_LENGTH, {
    error: () => i18n.t('auth:passwordTooShort'),
  })
  .refine((password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES, {
    error: () => i18n.t('auth:passwordTooLong'),
  })

/** Accepts a code that is pasted with spaces. */
export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), { error: () => i18n.t('auth:code.incomplete') })
