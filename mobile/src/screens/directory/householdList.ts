import type { Schemas } from '@/api/types'
import { createSearchMatcher } from '@/i18n/search'

type Household = Schemas['Household']

/** Returns the households in which every word of `search` is part of the household's, an adult's or a child's name. */
export function searchHouseholds(households: Household[], search: string): Household[] {
  const isMatch = createSearchMatcher(search)

  return households.filter(({ name, adults, children }) =>
    isMatch([name, ...adults.map((adult) => adult.displayName), ...children.map((child) => child.name)].join(' '))
  )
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
