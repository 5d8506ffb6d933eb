export const lightColors = {
  background: '#EFF6F3',
  surface: '#FFFFFF',
  transparentSurface: '#FFFFFF00',
  outline: '#D8E4DF',
  /** Fill of tracks, skeletons and disabled buttons. */
  muted: '#DCE7E2',
  switchTrack: '#869C95',
  headingText: '#10231F',
  bodyText: '#24342F',
  secondaryText: '#566F68',
  primary: '#0B6B5D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCF1EA',
  highlight: '#F58F63',
  onHighlight: '#10231F',
  pinned: '#6B4708',
  pinnedContainer: '#FFF3DA',
  warning: '#9C3D17',
  warningContainer: '#FDE9DF',
  practice: '#1F6FA8',
  practiceContainer: '#E0EFFA',
  tournament: '#5B54B8',
  tournamentContainer: '#EAE8FB',
  berry: '#A63A6B',
  olive: '#4F7420',
  slate: '#476275',
  error: '#B3261E',
  errorContainer: '#FCE8E6',
  inverseSurface: '#10231F',
  inverseText: '#F1F7F5',
  inversePrimary: '#5FD0B8',
  scrim: 'rgba(13, 23, 21, 0.5)',
  shadow: 'rgba(16, 35, 31, 0.07)',
  floatingShadow: 'rgba(11, 60, 52, 0.3)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0D1715',
  surface: '#172522',
  transparentSurface: '#17252200',
  outline: '#2A3C38',
  muted: '#243531',
  switchTrack: '#5A726B',
  headingText: '#F1F7F5',
  bodyText: '#DCE8E4',
  secondaryText: '#9AB1AA',
  primary: '#5FD0B8',
  onPrimary: '#06231D',
  primaryContainer: '#173B34',
  highlight: '#F58F63',
  onHighlight: '#10231F',
  pinned: '#F3CF85',
  pinnedContainer: '#352A12',
  warning: '#FFB08C',
  warningContainer: '#3D2318',
  practice: '#8CC6F2',
  practiceContainer: '#16303F',
  tournament: '#B9B3F7',
  tournamentContainer: '#272549',
  berry: '#F2A3C6',
  olive: '#B5D786',
  slate: '#A9C4D6',
  error: '#FF9A91',
  errorContainer: '#42201D',
  inverseSurface: '#DCE8E4',
  inverseText: '#10231F',
  inversePrimary: '#0B6B5D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.25)',
  floatingShadow: 'rgba(0, 0, 0, 0.5)',
}

/** Colors that are identical in both themes: the logo, the QR code, and content drawn over photos and gradients. */
export const fixedColors = {
  brand: lightColors.primary,
  white: '#FFFFFF',
  black: '#000000',
  ink: lightColors.headingText,
  whiteOverlay: 'rgba(255, 255, 255, 0.18)',
  blackOverlay: 'rgba(0, 0, 0, 0.6)',
  transparentBlack: 'rgba(0, 0, 0, 0)',
}

export type Tone = 'primary' | 'neutral' | 'warning' | 'pinned' | 'practice' | 'tournament' | 'error'

/** Foreground and background pairs with a contrast ratio of 4.5:1 or more in both themes. */
export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'secondaryText', background: 'background' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  pinned: { foreground: 'pinned', background: 'pinnedContainer' },
  practice: { foreground: 'practice', background: 'practiceContainer' },
  tournament: { foreground: 'tournament', background: 'tournamentContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
}
