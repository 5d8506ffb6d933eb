const ZERO_WIDTH_SPACE = '\u200B'

/** Lets `email` wrap before its "@" and before each dot but the last. The result is for display, and is no address. */
export function formatEmail(email: string): string {
  return email.replace(/@|\.(?=.*\.)/g, `${ZERO_WIDTH_SPACE}$&`)
}
