import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorName, Tone } from '@/constants/colors'
import { spacing } from '@/constants/layout'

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
  return (
    <Touchable onPress={onPress} style={styles.header}>
      <DateTile date={date} tone={isCancelled ? 'neutral' : tone} />
      <View style={styles.text}>
        {!!groupName && (
          <Text variant="label" color="primary" numberOfLines={1}>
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
          {badge}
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
      <Text variant="secondary" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md, margin: -spacing.md, padding: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  line: { flexDirection: 'row', gap: spacing.xs },
})
