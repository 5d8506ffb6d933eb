/** Compares form or API values, which hold only JSON values and dates. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second)
}

/** Returns the fields of `after` whose values differ from those in `before`. */
export function pickChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => !isSameValue(value, before[name as keyof Fields])
  )
  return Object.fromEntries(changedEntries) as Partial<Fields>
}

/** Applies the user's edits, which turned `previousBase` into `current`, to `nextBase`. */
export function rebaseFields<Fields extends object>(current: Fields, previousBase: Fields, nextBase: Fields): Fields {
  return { ...nextBase, ...pickChangedFields(previousBase, current) }
}
