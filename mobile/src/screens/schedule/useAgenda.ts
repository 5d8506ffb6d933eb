import dayjs from 'dayjs'
import { useMemo, useState } from 'react'

import { useSchedule } from '@/api/schedule'
import { useCurrentTime } from '@/hooks/useCurrentTime'
import { formatIsoDate } from '@/i18n/format'
import { getMonthRange, getMonthStart } from '@/schedule/months'
import { useUserId } from '@/stores/sessionStore'

import { buildAgendaRows, groupItemsByDate } from './agenda'

type GroupScope = 'group' | 'all'

export type Agenda = ReturnType<typeof useAgenda>

/** The state of the Schedule tab. A month is one request, and the filters apply on the device. */
export function useAgenda(groupId: string) {
  const userId = useUserId()
  const today = formatIsoDate(useCurrentTime())
  const [scope, setScope] = useState<GroupScope>('group')
  const [month, setMonth] = useState(() => getMonthStart(today))
  const [selectedDate, setSelectedDate] = useState<string>()
  const [showsPast, setShowsPast] = useState(false)
  const [showsMySignUps, setShowsMySignUps] = useState(false)

  const query = useSchedule(getMonthRange(month), scope === 'group' ? groupId : undefined)
  const claimerId = showsMySignUps ? userId : undefined
  const itemsByDate = useMemo(
    () => groupItemsByDate(query.data ?? [], { month, today, showsPast, claimerId }),
    [query.data, month, today, showsPast, claimerId]
  )
  const firstDate = selectedDate ?? (showsPast || month > today ? month : today)
  const rows = useMemo(
    () => buildAgendaRows(itemsByDate, firstDate, selectedDate !== undefined),
    [itemsByDate, firstDate, selectedDate]
  )

  function showMonth(date: Date | string) {
    setMonth(getMonthStart(date))
    setSelectedDate(undefined)
  }

  /** Selecting the selected date again shows the whole month. A past date reveals past events. */
  function toggleDate(date: string) {
    setSelectedDate(date === selectedDate ? undefined : date)
    if (date < today) setShowsPast(true)
  }

  function toggleShowsPast() {
    setShowsPast(!showsPast)
    setSelectedDate(undefined)
  }

  return {
    query,
    rows,
    itemsByDate,
    today,
    month,
    selectedDate,
    scope,
    showsPast,
    showsMySignUps,
    setScope,
    showMonth,
    moveMonth: (monthCount: number) => showMonth(dayjs(month).add(monthCount, 'month').toDate()),
    toggleDate,
    toggleShowsPast,
    toggleShowsMySignUps: () => setShowsMySignUps(!showsMySignUps),
  }
}
