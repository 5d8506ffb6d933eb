import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/Notice'
import type { ReviewItem } from '@/schedule/reviewItems'

interface ItemFlagsProps {
  item: ReviewItem
  isPast: boolean
}

/** One notice for each reason to check `item`. */
export function ItemFlags({ item, isPast }: ItemFlagsProps) {
  const { t } = useTranslation('scan')

  return (
    <>
      {isPast && <Notice kind="warning" icon="clock" message={t('flags.isPast')} />}
      {item.isDuplicate && <Notice icon="copy" message={t('flags.isDuplicate')} />}
      {item.guesses.map((guess) => (
        <Notice key={guess} icon="help-circle" message={t(`flags.${guess}`)} />
      ))}
    </>
  )
}
