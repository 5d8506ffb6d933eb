import { z } from 'zod'

import { createPersistedStore } from './createPersistedStore'

const preferencesSchema = z.object({
  language: z.enum(['device', 'en', 'es']),
  /** Whether the app has given its reason for asking for the notification permission. */
  hasOfferedPush: z.boolean(),
})

export type LanguagePreference = z.infer<typeof preferencesSchema>['language']

/** Settings of this device, which outlast a session. */
export const usePreferencesStore = createPersistedStore('preferences', preferencesSchema, {
  language: 'device',
  hasOfferedPush: false,
})
