import type { Schemas } from '@/api/types'
import { i18n } from '@/i18n'
import { formatDateTime, formatShortDate, getLocale } from '@/i18n/format'

const BYTES_PER_KILOBYTE = 1024
const BYTES_PER_MEGABYTE = 1024 * BYTES_PER_KILOBYTE

export function getAuthorName(author: Schemas['Person'] | undefined): string {
  return author?.displayName ?? i18n.t('formerMember')
}

/** "240 KB" or "1.5 MB" */
export function formatFileSize(sizeBytes: number): string {
  const formatNumber = (value: number) => value.toLocaleString(getLocale(), { maximumFractionDigits: 1 })
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`
  return `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE)} MB`
}

/** "Sat, Mar 6, 9:00 AM", or "Sat, Mar 6" for a sign-up or an all-day event. */
export function formatLinkTime(link: Schemas['PostLink']): string {
  return link.date ? formatShortDate(link.date) : formatDateTime(link.start)
}
