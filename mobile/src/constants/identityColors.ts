import type { ColorName } from './colors'

export interface IdentityColors {
  /** Background of initials. White text on it has a contrast ratio of 4.5:1 or more. */
  fill: string
  gradient: readonly [string, string]
  /** Theme token of the same hue, for text on a surface. */
  text: ColorName
}

export const identityHues = {
  green: { fill: '#0B6B5D', gradient: ['#13806C', '#08493F'], text: 'primary' },
  blue: { fill: '#1F6FA8', gradient: ['#2478B3', '#143F66'], text: 'practice' },
  violet: { fill: '#5B54B8', gradient: ['#6A62CB', '#38327F'], text: 'tournament' },
  rust: { fill: '#B4532A', gradient: ['#BC552A', '#7A2E12'], text: 'warning' },
  berry: { fill: '#A63A6B', gradient: ['#B54275', '#6B1F43'], text: 'berry' },
  olive: { fill: '#4F7420', gradient: ['#547B22', '#2F4A10'], text: 'olive' },
  slate: { fill: '#476275', gradient: ['#52728A', '#273B49'], text: 'slate' },
} as const satisfies Record<string, IdentityColors>

export const identityPalette: readonly IdentityColors[] = Object.values(identityHues)

/** Returns the same palette entry for the same `id` on every device. */
export function getIdentityColors(id: string): IdentityColors {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return identityPalette[checksum % identityPalette.length]!
}
