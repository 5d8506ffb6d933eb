import { i18n } from '@/i18n'
import type { ReviewItem } from '@/schedule/reviewItems'
import { updateReviewItems } from '@/stores/scanReviewStore'
import { showSnackbar } from '@/stores/snackbarStore'

/** Removes `items` from the review, and offers Undo. */
export function removeItems(items: ReviewItem[]): void {
  const setRemoved = (isRemoved: boolean) => updateReviewItems(items, (item) => ({ ...item, isRemoved }))
  setRemoved(true)
  showSnackbar({ message: i18n.t('scan:review.removed', { count: items.length }), onUndo: () => setRemoved(false) })
}
