import type { Schemas } from '@/api/types'
import { getEventDates } from '@/schedule/events'
import { listMonthDates } from '@/schedule/months'
import { listClaimedSlots } from '@/schedule/signUps'

type ScheduleItem = Schemas['ScheduleItem']

export interface AgendaFilter {
  /** The first calendar date of the month. */
  month: string
  today: string
  showsPast: boolean
  /** Keeps only the sign-ups in which this user holds a claim. */
  claimerId?: string
}

/** The items of each calendar date that has any, in date order. */
type ItemsByDate = Map<string, ScheduleItem[]>

export type AgendaRow =
  | { kind: 'heading'; key: string; date: string }
  | { kind: 'emptyDay'; key: string }
  | { kind: 'item'; key: string; date: string; item: ScheduleItem }

/** Lists each item under every date of the month that it covers. An item is past after the end of its last date. */
export function groupItemsByDate(
  items: ScheduleItem[],
  { month, today, showsPast, claimerId }: AgendaFilter
): ItemsByDate {
  const visibleItems = items
    .filter(({ signUp }) => !claimerId || (signUp && listClaimedSlots(signUp, claimerId).length > 0))
    .map((item) => ({ item, ...getItemDates(item) }))
    .filter(({ lastDate }) => showsPast || lastDate >= today)

  const itemsByDate: ItemsByDate = new Map()
  for (const date of listMonthDates(month)) {
    const dateItems = visibleItems.filter(({ firstDate, lastDate }) => firstDate <= date && date <= lastDate)
    if (dateItems.length > 0)
      itemsByDate.set(
        date,
        dateItems.map(({ item }) => item)
      )
  }
  return itemsByDate
}

/** Lists the days from `firstDate` on. With `marksEmptyDay`, `firstDate` is listed even when it has no item. */
export function buildAgendaRows(itemsByDate: ItemsByDate, firstDate: string, marksEmptyDay: boolean): AgendaRow[] {
  const rows = [...itemsByDate]
    .filter(([date]) => date >= firstDate)
    .flatMap(([date, items]): AgendaRow[] => [
      { kind: 'heading', key: date, date },
      ...items.map((item) => ({
        kind: 'item' as const,
        key: `${date}.${item.event?.id ?? item.signUp?.id}`,
        date,
        item,
      })),
    ])
  if (rows.length === 0 || !marksEmptyDay || itemsByDate.has(firstDate)) return rows
  return [{ kind: 'heading', key: firstDate, date: firstDate }, { kind: 'emptyDay', key: 'emptyDay' }, ...rows]
}

function getItemDates({ event, signUp }: ScheduleItem): { firstDate: string; lastDate: string } {
  if (event) return getEventDates(event)
  const date = signUp?.eventDate ?? ''
  return { firstDate: date, lastDate: date }
}
