/** Returns the first character of up to `maxLength` words of `name`, skipping words that start with a symbol. */
export function getInitials(name: string, maxLength = 2): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/^[\p{L}\p{N}]/u) ?? [])
    .slice(0, maxLength)
    .join('')
    .toUpperCase()
}
