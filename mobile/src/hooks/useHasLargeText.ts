import { useWindowDimensions } from 'react-native'

/** The least window width, divided by the font scale, at which a row holds text beside an icon or a button. */
const MIN_SCALED_WIDTH = 280

/** Reports whether the user's text size is large for this window, so that a row must stack its parts. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_SCALED_WIDTH
}
