import { create } from 'zustand'

import type { Schemas } from '@/api/types'
import type { ReviewItem } from '@/schedule/reviewItems'

interface ScanReview {
  items: ReviewItem[]
  /** Undefined for a file or pasted text. */
  photo?: Schemas['Upload']
}

/** The latest scan, which the review list and the form of each item share. It is not persisted. */
export const useScanReviewStore = create<ScanReview>(() => ({ items: [] }))

export function startReview(items: ReviewItem[], photo?: Schemas['Upload']): void {
  useScanReviewStore.setState({ items, photo })
}

/** Applies `update` to the current state of each of `targets`. */
export function updateReviewItems(targets: ReviewItem[], update: (item: ReviewItem) => ReviewItem): void {
  const targetIds = new Set(targets.map((item) => item.id))
  useScanReviewStore.setState(({ items }) => ({
    items: items.map((item) => (targetIds.has(item.id) ? update(item) : item)),
  }))
}

/** Returns the items of the review that are not among `items`. */
export function listOtherReviewItems(items: ReviewItem[]): ReviewItem[] {
  const ids = new Set(items.map((item) => item.id))
  return useScanReviewStore.getState().items.filter((item) => !ids.has(item.id))
}
