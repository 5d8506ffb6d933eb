import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { tones, type Tone } from '@/constants/colors'
import { compactMaxFontScale, radii } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'
import { countDaysFromToday, formatDate, formatLongDate, type DateInput } from '@/i18n/format'

import { Text } from './Text'

const WEEKDAY_RANGE_DAYS = 7
/** A longer label is set smaller, so that all tiles have one width. */
const MAX_LABEL_LENGTH = 4
const TUESDAY_INDEX = 2
const MARCH_INDEX = 2

interface DateTileProps {
  date: DateInput
  tone?: Tone
}

/** The day of the month, below the weekday within the next 7 days and below the month otherwise. */
export function DateTile({ date, tone = 'primary' }: DateTileProps) {
  const { t } = useTranslation('dates')
  const colors = useColors()
  const { foreground, background } = tones[tone]
  const dayOffset = countDaysFromToday(date)
  const showsWeekday = dayOffset >= 0 && dayOffset < WEEKDAY_RANGE_DAYS
  // Intl abbreviates both Tuesday and March to "mar" in Spanish, so the tile has its own labels for them.
  const weekday = dayjs(date).day() === TUESDAY_INDEX ? t('tile.tuesday') : formatDate(date, { weekday: 'short' })
  const month = dayjs(date).month() === MARCH_INDEX ? t('tile.march') : formatDate(date, { month: 'short' })
  const label = showsWeekday ? weekday : month

  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDate(date)}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={compactMaxFontScale}
        style={label.length > MAX_LABEL_LENGTH && styles.longLabel}
      >
        {label}
      </Text>
      <Text variant="title" color={foreground} maxFontSizeMultiplier={compactMaxFontScale} style={styles.day}>
        {dayjs(date).date()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 58,
    paddingHorizontal: 4,
    paddingVertical: 6,
    borderRadius: radii.tile,
  },
  longLabel: { fontSize: 11, letterSpacing: 0 },
  day: { fontSize: 22, lineHeight: 27 },
})
