import { useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { CardSeparator, Screen, ScrollScreen } from '@/components/Screen'
import { screenMargin } from '@/constants/layout'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import type { RootScreenProps } from '@/navigation/types'
import { isStartPast } from '@/schedule/eventSchema'
import { filterItems, listBulkInviteeItems, type ReviewItem } from '@/schedule/reviewItems'
import { useScanReviewStore } from '@/stores/scanReviewStore'

import { InviteeSheet } from './InviteeSheet'
import { ReviewFooter } from './ReviewFooter'
import { ReviewHeader } from './ReviewHeader'
import { ReviewItemCard } from './ReviewItemCard'

export function ScanReviewScreen({ route }: RootScreenProps<'ScanReview'>) {
  const { groupId } = route.params
  const { t } = useTranslation('scan')
  const [filter, setFilter] = useState('')
  const [inviteeChoice, setInviteeChoice] = useState<{ items: ReviewItem[]; note?: string }>()
  // Renders each minute, because an item can become past during the review.
  useCurrentTime()

  const keptItems = useScanReviewStore((state) => state.items).filter((item) => !item.isRemoved)
  const items = filterItems(keptItems, filter)
  const pastItems = new Set(items.filter((item) => isStartPast(item.values)))

  function chooseInviteesForAll() {
    const targets = listBulkInviteeItems(items)
    setInviteeChoice({ items: targets, note: targets.length < items.length ? t('invitees.appointments') : undefined })
  }

  if (keptItems.length === 0) return <NoItemsLeft groupId={groupId} />
  return (
    <Screen>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <ReviewItemCard
            groupId={groupId}
            item={item}
            isPast={pastItems.has(item)}
            onChooseInvitees={() => setInviteeChoice({ items: [item] })}
          />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <ReviewHeader
            items={items}
            pastItems={[...pastItems]}
            totalCount={keptItems.length}
            filter={filter}
            onChangeFilter={setFilter}
            onChooseInvitees={chooseInviteesForAll}
          />
        }
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('filter.noMatch', { filter: filter.trim() })}
            message={t('filter.noMatchMessage')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ReviewFooter
        groupId={groupId}
        items={items}
        pastCount={pastItems.size}
        hiddenCount={keptItems.length - items.length}
      />
      {inviteeChoice && (
        <InviteeSheet groupId={groupId} {...inviteeChoice} onClose={() => setInviteeChoice(undefined)} />
      )}
    </Screen>
  )
}

function NoItemsLeft({ groupId }: { groupId: string }) {
  const { t } = useTranslation('scan')
  const navigation = useNavigation<RootScreenProps<'ScanReview'>['navigation']>()

  return (
    <ScrollScreen>
      <EmptyState illustration="scan" title={t('review.empty')} message={t('review.emptyMessage')}>
        <Button label={t('review.scanAgain')} icon="camera" onPress={() => navigation.replace('Scan', { groupId })} />
      </EmptyState>
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({ content: { padding: screenMargin } })
