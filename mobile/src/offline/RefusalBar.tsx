import { StyleSheet } from 'react-native'

import { screenMargin } from '@/constants/layout'
import { useOfflineQueueStore, type Refusal } from '@/stores/offlineQueueStore'

import { RefusalNotice } from './RefusalNotice'

/** Shows the newest refused write that is not among `inlineRefusals` until it is dismissed, and then the one before it. */
export function RefusalBar({ inlineRefusals }: { inlineRefusals: Refusal[] }) {
  const refusal = useOfflineQueueStore(({ refusals }) =>
    refusals.filter((other) => !inlineRefusals.includes(other)).at(-1)
  )

  return refusal && <RefusalNotice refusal={refusal} style={styles.bar} />
}

const styles = StyleSheet.create({ bar: { paddingLeft: screenMargin } })
