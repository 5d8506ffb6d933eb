import { randomUUID } from 'expo-crypto'
import { useRef } from 'react'

interface RequestIds {
  /** Returns the previous id for the same `body`, so that a retry is a replay, and a new id for any other body. */
  getRequestId: (body: unknown) => string
  /** Call it after a success, so that the same body can be created a second time. */
  resetRequestId: () => void
}

/** Supplies the client-generated id of a create request. A replay ignores its body, so an edited body needs a new id. */
export function useRequestId(): RequestIds {
  const requestRef = useRef<{ id: string; serializedBody: string }>(undefined)

  return {
    getRequestId(body) {
      const serializedBody = JSON.stringify(body)
      if (requestRef.current?.serializedBody !== serializedBody)
        requestRef.current = { id: randomUUID(), serializedBody }
      return requestRef.current.id
    },
    resetRequestId() {
      requestRef.current = undefined
    },
  }
}
