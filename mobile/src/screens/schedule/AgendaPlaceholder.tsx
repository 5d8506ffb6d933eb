import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { Illustration, type IllustrationName } from '@/components/Illustration'
import { SkeletonCard, SkeletonScreen } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { getMonthStart } from '@/schedule/months'

import type { Agenda } from './useAgenda'

/** What stands below the month while the agenda has no rows: the first load, an error, or why it is empty. */
export function AgendaPlaceholder({ agenda, groupId }: { agenda: Agenda; groupId: string }) {
  const { t } = useTranslation(['schedule', 'common'])
  const navigation = useNavigation()
  const { query, selectedDate, today } = agenda
  const isPastMonth = agenda.month < getMonthStart(today)

  if (!query.data && query.error) {
    return (
      <AgendaMessage illustration="error" title={t('common:loadFailed')} message={getErrorMessage(query.error)}>
        <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={() => void query.refetch()} />
      </AgendaMessage>
    )
  }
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
      <AgendaMessage title={t('empty.pastTitle')}>
        <Button label={t('showPast')} variant="tonal" onPress={agenda.toggleShowsPast} />
      </AgendaMessage>
    )
  }
  if (agenda.showsMySignUps)
    return <AgendaMessage title={t('empty.signUpsTitle')} message={t('empty.signUpsMessage')} />
  if (isPastMonth) return <AgendaMessage title={t(selectedDate ? 'emptyDay' : 'empty.month')} />
  return (
    <AgendaMessage title={t(selectedDate ? 'emptyDay' : 'empty.title')} message={t('empty.message')}>
      <Button
        label={t('empty.addEvent')}
        icon="plus"
        onPress={() => navigation.navigate('EventForm', { groupId, date: selectedDate })}
      />
    </AgendaMessage>
  )
}

interface AgendaMessageProps {
  illustration?: IllustrationName
  title: string
  message?: string
  /** The button of the next action. */
  children?: ReactNode
}

/** An empty state that is low enough to show its action below the month without scrolling. */
function AgendaMessage({ illustration = 'calendar', title, message, children }: AgendaMessageProps) {
  const hasLargeText = useHasLargeText()

  return (
    <View style={styles.message}>
      <View style={styles.row}>
        {!hasLargeText && <Illustration name={illustration} scale={0.6} />}
        <View style={styles.text}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {!!message && <Text variant="secondary">{message}</Text>}
        </View>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  skeleton: { padding: 0 },
  message: { alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.sm },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
})
