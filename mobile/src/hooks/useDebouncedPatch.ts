import { useDebouncedValue } from './useDebouncedValue'

const PREVIEW_DELAY_MS = 250

/** Returns `patch` once its content has stopped changing, so that a preview is not requested for each keystroke. */
export function useDebouncedPatch<Patch extends object>(patch: Patch | undefined): Patch | undefined {
  // A string keeps its identity across renders, which the debounce needs.
  const json = useDebouncedValue(patch && JSON.stringify(patch), PREVIEW_DELAY_MS)
  return json ? (JSON.parse(json) as Patch) : undefined
}
