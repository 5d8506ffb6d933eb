import { StackActions, useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation'
import { GroupBoundary } from '@/components/GroupBoundary'
import { ScrollScreen } from '@/components/Screen'
import type { RootScreenProps } from '@/navigation/types'
import { createReviewItem } from '@/schedule/reviewItems'
import { startReview } from '@/stores/scanReviewStore'

import { ScanProgress } from './ScanProgress'
import { ScanSources } from './ScanSources'
import { useScanProgress } from './useScanProgress'

export function ScanScreen({ route }: RootScreenProps<'Scan'>) {
  return <GroupBoundary groupId={route.params.groupId}>{(group) => <ScanFlow group={group} />}</GroupBoundary>
}

function ScanFlow({ group }: { group: Schemas['Group'] }) {
  const { t } = useTranslation(['scan', 'common'])
  const navigation = useNavigation()
  // Held here, so that it outlasts a failed scan.
  const [pastedText, setPastedText] = useState('')
  const hasResultRef = useRef(false)
  const { state, startScan, resetScan } = useScanProgress(group.id, openResult)
  useDiscardConfirmation(pastedText.trim() !== '', () => hasResultRef.current || !navigation.isFocused())

  function openResult(items: Schemas['ScanItem'][], photo?: Schemas['Upload']) {
    if (items.length === 0) return navigation.navigate('EventForm', { groupId: group.id, isAfterEmptyScan: true })
    const reviewItems = items.map((item) => createReviewItem(item, group.householdId))
    startReview(reviewItems, photo)
    hasResultRef.current = true
    navigation.dispatch(StackActions.replace('ScanReview', { groupId: group.id }))
  }

  if (state.status === 'idle') {
    return <ScanSources pastedText={pastedText} onChangePastedText={setPastedText} onSelect={startScan} />
  }
  if (state.status === 'running') {
    return <ScanProgress source={state.source} uploadFraction={state.uploadFraction} onStop={resetScan} />
  }
  return (
    <ScrollScreen>
      <EmptyState illustration={state.retry ? 'error' : 'search'} title={t('failedTitle')} message={state.message}>
        {state.retry && <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={state.retry} />}
        <Button label={t('startOver')} variant={state.retry ? 'tonal' : 'primary'} onPress={resetScan} />
      </EmptyState>
    </ScrollScreen>
  )
}
