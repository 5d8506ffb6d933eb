/** Lowercases `text` and removes its diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** Returns a predicate for texts that contain every word of `search`, ignoring case and diacritics. */
export function createSearchMatcher(search: string): (text: string) => boolean {
  const words = normalizeText(search).split(/\s+/)

  return (text) => {
    const normalizedText = normalizeText(text)
    return words.every((word) => normalizedText.includes(word))
  }
}
