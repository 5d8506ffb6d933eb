/** The words that start most Spanish and some English household names, and would give them all one initial. */
const GENERIC_PREFIX = /^(?:the|(?:la )?familia)\s+(?=\S)/i

/** Returns the first character of up to `maxLength` words of `name`, skipping words that start with a symbol. */
export function getInitials(name: string, maxLength = 2): string {
  return name
    .replace(GENERIC_PREFIX, '')
    .split(/\s+/)
    .flatMap((word) => word.match(/^[\p{L}\p{N}]/u) ?? [])
    .slice(0, maxLength)
    .join('')
    .toUpperCase()
}
