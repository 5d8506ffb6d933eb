import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { NewEventForm } from '@/components/eventForm/NewEventForm'
import { NotFoundState } from '@/components/NotFoundState'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import type { RootScreenProps } from '@/navigation/types'
import { isStartPast } from '@/schedule/eventSchema'
import { applyFormValues, type ReviewItem } from '@/schedule/reviewItems'
import { updateReviewItems, useScanReviewStore } from '@/stores/scanReviewStore'

import { ItemFlags } from './ItemFlags'
import { PhotoThumbnail } from './photoButtons'

/** The Event Form for one scanned item. It updates the review, and saves nothing. */
export function ScanItemScreen({ route, navigation }: RootScreenProps<'ScanItem'>) {
  const { groupId, itemId } = route.params
  const { t } = useTranslation()
  const item = useScanReviewStore((state) => state.items.find(({ id }) => id === itemId))

  if (!item) return <NotFoundState title={t('notFound')} />
  return (
    <NewEventForm
      groupId={groupId}
      initialValues={item.values}
      submitLabel={t('done')}
      needsConnection={false}
      header={<SourceCard item={item} />}
      onSubmit={(values) => {
        updateReviewItems([item], (current) => applyFormValues(current, values))
        navigation.goBack()
      }}
    />
  )
}

function SourceCard({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('scan')
  const photo = useScanReviewStore((state) => state.photo)

  return (
    <Card>
      <View style={styles.source}>
        {photo && <PhotoThumbnail photo={photo} />}
        <View style={styles.text}>
          <Text variant="label">{t('item.source')}</Text>
          <Text selectable>{item.sourceText}</Text>
        </View>
      </View>
      <ItemFlags item={item} isPast={isStartPast(item.values)} />
    </Card>
  )
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
})
