import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

/**
 * Returns the id for all attempts of one create form. If the response of an attempt was lost, the server gives the row
 * that it stored the values of the next attempt, and creates no second one.
 */
export function useNewResourceId(): string {
  const [id] = useState(randomUUID)
  return id
}
