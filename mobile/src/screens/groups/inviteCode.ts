import { parseInviteCode } from '@/navigation/inviteLinks'

export const INVITE_CODE_LENGTH = 10

const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`)

/** Returns the code in a typed code, a link or a pasted invitation, or undefined when `text` contains none. */
export function parseTypedInvite(text: string): string | undefined {
  const linkedCode = text.split(/\s+/).map(parseInviteCode).find(Boolean)
  const code = (linkedCode ?? text.replace(/[\s-]/g, '')).toUpperCase()
  return CODE_PATTERN.test(code) ? code : undefined
}

/** Splits `code` into two halves, which are easier to read aloud. */
export function formatInviteCode(code: string): string {
  const halfLength = Math.ceil(code.length / 2)
  return `${code.slice(0, halfLength)} ${code.slice(halfLength)}`
}
