import { Dimensions } from 'react-native'

/** Makes the window 390 pt wide with the text size `fontScale`, until the next call. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } })
}
