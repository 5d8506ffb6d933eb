import { useSignUpSeriesPreview } from '@/api/signUps'
import type { Schemas } from '@/api/types'
import { useDebouncedPatch } from '@/hooks/useDebouncedPatch'

import { buildSignUpChanges, createSignUpSchema, type SignUpFormValues } from './signUpValues'

/** Asks the server what saving `values` would do to `series`, whenever the user pauses on valid values. */
export function useSignUpPreview(
  series: Schemas['SignUpSeries'] | undefined,
  base: SignUpFormValues,
  values: SignUpFormValues
) {
  const isValid = series !== undefined && createSignUpSchema(base).safeParse(values).success
  const patch = useDebouncedPatch(
    isValid ? { ...buildSignUpChanges(base, values, 'allUpcoming'), version: series.version } : undefined
  )

  return useSignUpSeriesPreview(series?.id, patch)
}
