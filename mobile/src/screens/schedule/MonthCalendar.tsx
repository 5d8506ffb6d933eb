import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { compactMaxFontScale, minTargetSize, spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { capitalize, formatDate, formatMonthYear, formatWeekday } from '@/i18n/format'
import { getMonthStart, listMonthWeeks } from '@/schedule/months'
import { listWeekdays } from '@/schedule/weekdays'

import { CalendarDay } from './CalendarDay'
import { MonthSwipeView } from './MonthSwipeView'
import type { Agenda } from './useAgenda'

/** "Septiembre" fits beside three buttons in a 320 pt window up to this font scale. */
const NARROW_TITLE_MAX_FONT_SCALE = 1.2

/** The month's grid. Its title collapses the grid, which leaves the agenda the whole screen. */
export function MonthCalendar({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation('schedule')
  const [isExpanded, setIsExpanded] = useState(true)
  const isCurrentMonth = agenda.month === getMonthStart(agenda.today)

  function toggleExpanded() {
    setIsExpanded(!isExpanded)
    // Without the grid, a selected date would hide the earlier days for no visible reason.
    agenda.showMonth(agenda.month)
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MonthTitle month={agenda.month} isExpanded={isExpanded} onPress={toggleExpanded} />
        {!isCurrentMonth && (
          <IconButton
            icon="corner-up-left"
            label={t('goToToday')}
            color="primary"
            onPress={() => agenda.showMonth(agenda.today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          color="primary"
          onPress={() => agenda.moveMonth(-1)}
        />
        <IconButton icon="chevron-right" label={t('nextMonth')} color="primary" onPress={() => agenda.moveMonth(1)} />
      </View>
      {isExpanded && (
        <MonthSwipeView onSwipe={agenda.moveMonth}>
          {/* The key keeps the day on which a swipe began from becoming a pressed day of the next month. */}
          <MonthGrid key={agenda.month} agenda={agenda} />
        </MonthSwipeView>
      )}
    </Card>
  )
}

/** The year moves below a long month name, where both still fit the height of the buttons beside them. */
function MonthTitle({ month, isExpanded, onPress }: { month: string; isExpanded: boolean; onPress: () => void }) {
  const maxFontScale = useHasLargeText() ? NARROW_TITLE_MAX_FONT_SCALE : compactMaxFontScale

  return (
    <Touchable aria-label={formatMonthYear(month)} aria-expanded={isExpanded} onPress={onPress} style={styles.title}>
      <Text variant="heading" maxFontSizeMultiplier={maxFontScale}>
        {capitalize(formatDate(month, { month: 'long' }))}
      </Text>
      <View style={styles.year}>
        <Text variant="captionStrong" maxFontSizeMultiplier={maxFontScale}>
          {formatDate(month, { year: 'numeric' })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </View>
    </Touchable>
  )
}

function MonthGrid({ agenda }: { agenda: Agenda }) {
  return (
    <View role="radiogroup" aria-label={formatMonthYear(agenda.month)} style={styles.grid}>
      <WeekdayRow />
      {listMonthWeeks(agenda.month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) => (
            <View key={column} style={styles.cell}>
              {date && <CalendarDay date={date} agenda={agenda} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  )
}

function WeekdayRow() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdays().map((weekday) => (
        <Text key={weekday} variant="label" maxFontSizeMultiplier={compactMaxFontScale} isCentered style={styles.cell}>
          {formatWeekday(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: 2 },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: minTargetSize,
    paddingLeft: spacing.md,
  },
  year: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  grid: { paddingBottom: spacing.xs },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
})
