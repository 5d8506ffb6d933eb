import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement, type ReactNode } from 'react'

import type { Refusal } from '@/stores/offlineQueueStore'

import { SetInlineRefusalsContext } from './InlineRefusal'
import { OfflineBar } from './OfflineBar'
import { RefusalBar } from './RefusalBar'

function ScreenLayout({ children }: { children: ReactNode }) {
  const [inlineRefusals, setInlineRefusals] = useState<Refusal[]>([])
  // Only the focused screen has the bars, so that a screen reader announces each of them once.
  const isFocused = useIsFocused()

  return (
    <SetInlineRefusalsContext value={setInlineRefusals}>
      {isFocused && <OfflineBar />}
      {isFocused && <RefusalBar inlineRefusals={inlineRefusals} />}
      {children}
    </SetInlineRefusalsContext>
  )
}

/** A navigator's `screenLayout`: the connection state and refused writes, between the header and the content. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>
}
