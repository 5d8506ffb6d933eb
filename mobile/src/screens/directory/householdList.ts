import type { Schemas } from '@/api/types'

type Household = Schemas['Household']

/** Lowercases `text` and removes its diacritics. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

/** Returns the households in which every word of `search` is part of the household's, an adult's or a child's name. */
export function searchHouseholds(households: Household[], search: string): Household[] {
  const words = normalizeText(search).split(/\s+/)

  return households.filter(({ name, adults, children }) => {
    const names = normalizeText(
      [name, ...adults.map((adult) => adult.displayName), ...children.map((child) => child.name)].join(' ')
    )
    return words.every((word) => names.includes(word))
  })
}

/**
 * Moves the user's own household to the start and removes its unshared fields, which the server sends to its own adults
 * only. The directory then shows it as other members see it.
 */
export function listDirectoryEntries(households: Household[], ownHouseholdId: string): Household[] {
  const ownHouseholds = households.filter(({ id }) => id === ownHouseholdId).map(omitUnsharedFields)
  return [...ownHouseholds, ...households.filter(({ id }) => id !== ownHouseholdId)]
}

function omitUnsharedFields(household: Household): Household {
  return {
    ...household,
    children: household.shareChildren ? household.children : [],
    phone: household.sharePhone ? household.phone : undefined,
    email: household.shareEmail ? household.email : undefined,
  }
}
