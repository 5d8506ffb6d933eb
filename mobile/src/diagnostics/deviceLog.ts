const MAX_ENTRY_COUNT = 100

const entries: string[] = []

/**
 * Appends a line to the in-memory log that the diagnostic email contains. `message` must consist of fixed text, route
 * templates and status codes: never a URL, an id or anything that a user typed.
 */
export function logEvent(message: string): void {
  entries.push(`${new Date().toISOString()} ${message}`)
  if (entries.length > MAX_ENTRY_COUNT) entries.shift()
}

/** Logs the class of `error` and the function names of `stack`. The message is omitted: it can quote user data. */
export function logError(context: string, error: unknown, stack = ''): void {
  const functionNames = [...stack.matchAll(/^\s+(?:at|in) ([\w.$]+)/gm)].map((match) => match[1])
  const errorName = error instanceof Error ? error.name : typeof error
  logEvent([`${context}: ${errorName}`, ...functionNames.slice(0, 8)].join(' < '))
}

export function getLogEntries(): readonly string[] {
  return entries
}
