import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { SearchField } from '@/components/SearchField'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import type { ReviewItem } from '@/schedule/reviewItems'
import { useScanReviewStore } from '@/stores/scanReviewStore'

import { PhotoThumbnail } from './photoButtons'
import { removeItems } from './removeItems'

const MIN_FILTERABLE_COUNT = 5

interface ReviewHeaderProps {
  /** The items that match `filter`. Every action applies to these only. */
  items: ReviewItem[]
  pastItems: ReviewItem[]
  totalCount: number
  filter: string
  onChangeFilter: (filter: string) => void
  onChooseInvitees: () => void
}

export function ReviewHeader({
  items,
  pastItems,
  totalCount,
  filter,
  onChangeFilter,
  onChooseInvitees,
}: ReviewHeaderProps) {
  const { t } = useTranslation('scan')
  const hasLargeText = useHasLargeText()
  const photo = useScanReviewStore((state) => state.photo)
  // Removed items count, so that the field does not disappear during the review.
  const isFilterable = useScanReviewStore((state) => state.items.length >= MIN_FILTERABLE_COUNT)
  const duplicates = items.filter((item) => item.isDuplicate)

  return (
    <View style={styles.header}>
      <Card>
        <View style={[styles.summary, !hasLargeText && styles.row]}>
          {photo ? <PhotoThumbnail photo={photo} /> : <IconTile name="file-text" />}
          <View style={!hasLargeText && styles.text}>
            <Text variant="heading" role="heading">
              {t('review.found', { count: totalCount })}
            </Text>
            <Text variant="secondary">{t(photo ? 'review.checkPhoto' : 'review.checkText')}</Text>
          </View>
        </View>
        {totalCount > 1 && (
          <Button
            label={t('review.inviteAll')}
            icon="users"
            variant="tonal"
            isDisabled={items.length === 0}
            onPress={onChooseInvitees}
          />
        )}
      </Card>
      {isFilterable && <SearchField label={t('filter.label')} value={filter} onChangeText={onChangeFilter} />}
      <RemoveButton label={t('review.removePast', { count: pastItems.length })} items={pastItems} />
      <RemoveButton label={t('review.removeDuplicates', { count: duplicates.length })} items={duplicates} />
      {items.length > 0 && items.length < totalCount && (
        <SectionLabel>{t('filter.matchCount', { matchCount: items.length, totalCount })}</SectionLabel>
      )}
    </View>
  )
}

function RemoveButton({ label, items }: { label: string; items: ReviewItem[] }) {
  if (items.length === 0) return null
  return <Button label={label} icon="trash-2" variant="outline" onPress={() => removeItems(items)} />
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
})
