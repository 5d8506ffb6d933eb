import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { tones, type ColorName, type Tone } from '@/constants/colors'
import { compactMaxFontScale, minTargetSize, radii } from '@/constants/layout'
import { createStyles, useColors } from '@/hooks/useTheme'
import { formatLongDate } from '@/i18n/format'
import { eventTones } from '@/schedule/events'

import type { Agenda } from './useAgenda'

const MAX_DOT_COUNT = 3

export function CalendarDay({ date, agenda }: { date: string; agenda: Agenda }) {
  const { t } = useTranslation('schedule')
  const colors = useColors()
  const styles = useStyles()
  const items = agenda.itemsByDate.get(date) ?? []
  const isSelected = date === agenda.selectedDate
  const isToday = date === agenda.today

  function getTextColor(): ColorName {
    if (isSelected) return 'onPrimary'
    if (isToday) return 'primary'
    return date < agenda.today ? 'secondaryText' : 'headingText'
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        items.length > 0 ? t('day', { date: formatLongDate(date), count: items.length }) : formatLongDate(date)
      }
      onPress={() => agenda.toggleDate(date)}
      style={styles.day}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={date < agenda.today ? 'secondary' : 'button'}
          color={getTextColor()}
          maxFontSizeMultiplier={compactMaxFontScale}
        >
          {dayjs(date).date()}
        </Text>
      </View>
      <View style={styles.dots}>
        {items.slice(0, MAX_DOT_COUNT).map((item, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: colors[tones[getItemTone(item)].foreground] }]} />
        ))}
      </View>
    </Touchable>
  )
}

function getItemTone({ event, signUp }: Schemas['ScheduleItem']): Tone {
  if ((event ?? signUp)?.status === 'cancelled') return 'neutral'
  return event ? eventTones[event.type] : 'warning'
}

const useStyles = createStyles((colors) => ({
  day: { alignSelf: 'stretch', alignItems: 'center', minHeight: minTargetSize, paddingBottom: 6 },
  circle: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 3, height: 6, marginTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
}))
