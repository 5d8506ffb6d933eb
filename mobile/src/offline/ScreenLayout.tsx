import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'

import { OfflineBar } from './OfflineBar'
import { RefusalBar } from './RefusalBar'

function StatusBars() {
  // Only the focused screen has the bars, so that a screen reader announces each of them once.
  if (!useIsFocused()) return null
  return (
    <>
      <OfflineBar />
      <RefusalBar />
    </>
  )
}

/** A navigator's `screenLayout`: the connection state and refused writes, between the header and the content. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <StatusBars />
      {children}
    </>
  )
}
