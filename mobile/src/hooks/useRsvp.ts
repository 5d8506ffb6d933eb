import type { Schemas } from '@/api/types'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { enqueueWrite, usePendingRsvp } from '@/stores/offlineQueueStore'

import { useIsVisiblyPending } from './useIsVisiblyPending'

export interface RsvpState {
  /** The queued RSVP, or else the confirmed one. */
  rsvp?: Schemas['Rsvp']
  isPending: boolean
  setRsvp: (rsvp: Schemas['Rsvp']) => void
}

export function useRsvp(event: Schemas['Event']): RsvpState {
  const device = useDeviceServices()
  const pendingRsvp = usePendingRsvp(event.id)
  const isPending = useIsVisiblyPending(pendingRsvp !== undefined)

  function setRsvp({ answer, childIds }: Schemas['Rsvp']) {
    device.playHaptic('selection')
    enqueueWrite({ kind: 'rsvp', groupId: event.groupId, eventId: event.id, eventTitle: event.title, answer, childIds })
  }

  return { rsvp: pendingRsvp ?? event.myRsvp, isPending, setRsvp }
}
