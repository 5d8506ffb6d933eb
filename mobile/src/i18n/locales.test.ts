import { resources } from './index'

type Namespace = keyof typeof resources.en

/** Maps each dotted key of `translations` to the sorted names of its placeholders. */
function listPlaceholdersByKey(translations: object, prefix = ''): Record<string, string[]> {
  const placeholdersByKey: Record<string, string[]> = {}
  for (const [key, value] of Object.entries(translations)) {
    if (typeof value === 'string') {
      const names = [...value.matchAll(/{{(\w+)/g)].map((match) => String(match[1]))
      // A singular form may spell out its number.
      placeholdersByKey[prefix + key] = [...new Set(names)].filter((name) => name !== 'count').sort()
    } else {
      Object.assign(placeholdersByKey, listPlaceholdersByKey(value, `${prefix}${key}.`))
    }
  }
  return placeholdersByKey
}

it.each(Object.keys(resources.en) as Namespace[])(
  'has the same keys and placeholders in Spanish for %s',
  (namespace) => {
    expect(listPlaceholdersByKey(resources.es[namespace])).toEqual(listPlaceholdersByKey(resources.en[namespace]))
  }
)
