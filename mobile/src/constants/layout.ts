export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const screenMargin = spacing.lg

/** `control` makes a button or a chip of one line a pill, and keeps the corners of a taller one clear of its text. */
export const radii = { input: 12, tile: 14, card: 18, sheet: 24, control: 28, pill: 999 } as const

export const minTargetSize = 44

/** Bottom padding that lets the last row of a list scroll clear of the floating button. */
export const floatingButtonClearance = 96

export const defaultMaxFontScale = 2

/** Font scale limit for titles, which are large already and would break inside words. */
export const titleMaxFontScale = 1.5

/** Font scale limit for text in a container of fixed size, such as a header, a tile or a badge. */
export const compactMaxFontScale = 1.3

export const animationDurationMs = 200
