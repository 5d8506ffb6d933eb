import type { UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { SeriesPreviewList } from '@/components/SeriesPreviewList'
import { Text } from '@/components/Text'
import { ValueChangeList } from '@/components/ValueChangeList'
import { sumCapacities } from '@/schedule/signUps'

interface SignUpSeriesPreviewProps {
  query: UseQueryResult<Schemas['SignUpSeriesPreview']>
  storedSlots: Schemas['SlotInput'][]
  editedSlots: Schemas['SlotInput'][]
}

export function SignUpSeriesPreview({ query, storedSlots, editedSlots }: SignUpSeriesPreviewProps) {
  const { t } = useTranslation('events')
  const before = t('preview.spots', { count: sumCapacities(storedSlots) })
  const after = t('preview.spots', { count: sumCapacities(editedSlots) })

  return (
    <SeriesPreviewList
      query={query}
      renderValues={({ action }) =>
        action === 'changed' ? (
          <ValueChangeList changes={before === after ? [] : [{ before, after }]} />
        ) : (
          <Text variant="secondary">{before}</Text>
        )
      }
    />
  )
}
