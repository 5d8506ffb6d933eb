import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName, Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'

import { DateTile } from './DateTile'
import { FirstLineIcon } from './FirstLineIcon'
import type { IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ScheduleCardHeaderProps {
  date: string
  tone: Tone
  title: string
  groupName?: string
  badge?: ReactNode
  isCancelled?: boolean
  onPress: () => void
  /** The CardLines below the title. */
  children: ReactNode
}

/** The pressable top of the card of an event or a sign-up. Its target reaches into the card's padding. */
export function ScheduleCardHeader({
  date,
  tone,
  title,
  groupName,
  badge,
  isCancelled,
  onPress,
  children,
}: ScheduleCardHeaderProps) {
  const hasLargeText = useHasLargeText()

  return (
    <Touchable onPress={onPress} style={[styles.header, !hasLargeText && styles.row]}>
      <View style={styles.tileRow}>
        <DateTile date={date} tone={isCancelled ? 'neutral' : tone} />
        {hasLargeText && badge}
      </View>
      <View style={!hasLargeText && styles.text}>
        {!!groupName && (
          <Text variant="label" color="primary" numberOfLines={hasLargeText ? undefined : 1}>
            {groupName}
          </Text>
        )}
        <View style={styles.titleRow}>
          <Text
            variant="cardTitle"
            color={isCancelled ? 'secondaryText' : undefined}
            style={[styles.title, isCancelled && styles.cancelled]}
          >
            {title}
          </Text>
          {!hasLargeText && badge}
        </View>
        {children}
      </View>
    </Touchable>
  )
}

interface CardLineProps {
  text?: string
  icon?: IconName
  color?: ColorName
}

/** One fact below a card's title. Renders nothing without `text`. */
export function CardLine({ text, icon, color }: CardLineProps) {
  if (!text) return null
  return (
    <View style={styles.line}>
      {icon && <FirstLineIcon name={icon} color={color} textVariant="secondary" />}
      <Text variant="secondary" color={color} numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, margin: -spacing.md, padding: spacing.md },
  row: { flexDirection: 'row' },
  tileRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  title: { flexGrow: 1, flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  line: { flexDirection: 'row', gap: spacing.xs },
})
