import { z } from 'zod'

import { i18n } from '@/i18n'

/** A trimmed string that may be empty. `maxLength` counts code points, as the server does. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => Array.from(text).length <= maxLength, { error: () => i18n.t('form.tooLong', { max: maxLength }) })
}

export function createRequiredTextSchema(maxLength: number, getMessage = (): string => i18n.t('form.required')) {
  return createTextSchema(maxLength).refine((text) => text !== '', { error: getMessage })
}
