import { FlashList, type FlashListRef } from '@shopify/flash-list'
import dayjs from 'dayjs'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useActiveGroup, useGroups } from '@/api/groups'
import { Button } from '@/components/Button'
import { CreateMenu } from '@/components/CreateMenu'
import { EventCard } from '@/components/EventCard'
import { CardSeparator, Screen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { SignUpCard } from '@/components/SignUpCard'
import { Text } from '@/components/Text'
import { floatingButtonClearance, screenMargin, spacing } from '@/constants/layout'
import { useRefreshControl } from '@/hooks/useRefreshControl'
import { formatDayHeading, formatMonthYear } from '@/i18n/format'

import type { AgendaRow } from './agenda'
import { AgendaPlaceholder } from './AgendaPlaceholder'
import { ScheduleHeader } from './ScheduleHeader'
import { useAgenda } from './useAgenda'

export function ScheduleScreen() {
  const group = useActiveGroup()

  return group ? <Schedule groupId={group.id} /> : null
}

function Schedule({ groupId }: { groupId: string }) {
  const { t } = useTranslation('schedule')
  const listRef = useRef<FlashListRef<AgendaRow>>(null)
  const agenda = useAgenda(groupId)
  const refreshControl = useRefreshControl(agenda.query.refetch)
  const nextMonth = formatMonthYear(dayjs(agenda.month).add(1, 'month').toDate())

  function showNextMonth() {
    agenda.moveMonth(1)
    listRef.current?.scrollToTop()
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={agenda.rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => <AgendaRowView row={row} showsGroupName={agenda.scope === 'all'} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={<ScheduleHeader agenda={agenda} />}
        ListEmptyComponent={<AgendaPlaceholder agenda={agenda} groupId={groupId} />}
        ListFooterComponent={
          agenda.rows.length > 0 ? (
            <Button
              label={t('goToMonth', { month: nextMonth })}
              variant="tonal"
              onPress={showNextMonth}
              style={styles.footer}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <CreateMenu groupId={groupId} date={agenda.selectedDate} />
    </Screen>
  )
}

function AgendaRowView({ row, showsGroupName }: { row: AgendaRow; showsGroupName: boolean }) {
  const { t } = useTranslation('schedule')
  const groups = useGroups().data

  if (row.kind === 'heading') return <SectionLabel>{formatDayHeading(row.date)}</SectionLabel>
  if (row.kind === 'emptyDay') {
    return (
      <Text variant="secondary" style={styles.emptyDay}>
        {t('emptyDay')}
      </Text>
    )
  }

  const { event, signUp, overlaps } = row.item
  const groupName = showsGroupName ? groups?.find((group) => group.id === (event ?? signUp)?.groupId)?.name : undefined
  if (event)
    return <EventCard event={event} date={row.date} groupName={groupName} overlaps={overlaps} hasRsvpButtons={false} />
  return signUp && <SignUpCard signUp={signUp} groupName={groupName} />
}

const styles = StyleSheet.create({
  content: { padding: screenMargin, paddingBottom: floatingButtonClearance },
  emptyDay: { marginHorizontal: spacing.xs },
  footer: { marginTop: spacing.lg },
})
