import { createContext, use, useLayoutEffect, type Dispatch, type SetStateAction } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { radii } from '@/constants/layout'
import { useOfflineQueueStore, type Refusal } from '@/stores/offlineQueueStore'

import { getTargetId } from './queuedWrite'
import { RefusalNotice } from './RefusalNotice'

/** Updates the list of refusals that the screen's cards show, which its RefusalBar omits. */
export const SetInlineRefusalsContext = createContext<Dispatch<SetStateAction<Refusal[]>>>(() => {})

/** Shows the refused write to the event or slot `targetId`, if there is one, beside the control that made it. */
export function InlineRefusal({ targetId, style }: { targetId: string; style?: StyleProp<ViewStyle> }) {
  const setInlineRefusals = use(SetInlineRefusalsContext)
  const refusal = useOfflineQueueStore(({ refusals }) => refusals.find(({ write }) => getTargetId(write) === targetId))

  useLayoutEffect(() => {
    if (!refusal) return
    setInlineRefusals((refusals) => [...refusals, refusal])
    return () => setInlineRefusals((refusals) => refusals.filter((other) => other !== refusal))
  }, [refusal, setInlineRefusals])

  return refusal && <RefusalNotice refusal={refusal} style={[styles.notice, style]} />
}

const styles = StyleSheet.create({ notice: { borderRadius: radii.input } })
