import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { SkeletonCard, SkeletonScreen } from '@/components/Skeleton'

import { getMonthStart } from './agenda'
import type { Agenda } from './useAgenda'

/** What stands below the month while the agenda has no rows: the first load, an error, or why it is empty. */
export function AgendaPlaceholder({ agenda, groupId }: { agenda: Agenda; groupId: string }) {
  const { t } = useTranslation('schedule')
  const navigation = useNavigation()
  const { query, selectedDate, today } = agenda
  const isPastMonth = agenda.month < getMonthStart(today)

  if (!query.data && query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
  if (!query.data) {
    return (
      <SkeletonScreen style={styles.skeleton}>
        <SkeletonCard />
        <SkeletonCard />
      </SkeletonScreen>
    )
  }
  if (isPastMonth && !agenda.showsPast) {
    return (
      <EmptyState illustration="calendar" title={t('empty.pastTitle')}>
        <Button label={t('showPast')} variant="tonal" onPress={agenda.toggleShowsPast} />
      </EmptyState>
    )
  }
  if (agenda.showsMySignUps)
    return <EmptyState illustration="calendar" title={t('empty.signUpsTitle')} message={t('empty.signUpsMessage')} />
  if (isPastMonth) return <EmptyState illustration="calendar" title={t(selectedDate ? 'emptyDay' : 'empty.month')} />
  return (
    <EmptyState
      illustration="calendar"
      title={t(selectedDate ? 'emptyDay' : 'empty.title')}
      message={t('empty.message')}
    >
      <Button
        label={t('empty.addEvent')}
        icon="plus"
        onPress={() => navigation.navigate('EventForm', { groupId, date: selectedDate })}
      />
    </EmptyState>
  )
}

const styles = StyleSheet.create({ skeleton: { padding: 0 } })
