import { LinearGradient } from 'expo-linear-gradient'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { Badge } from '@/components/Badge'
import { BannerArt } from '@/components/BannerArt'
import { EventStatusBadge } from '@/components/EventStatusBadge'
import { Text } from '@/components/Text'
import { fixedColors } from '@/constants/colors'
import { identityHues, type IdentityColors } from '@/constants/identityColors'
import { radii, spacing, titleMaxFontScale } from '@/constants/layout'
import { isOpen } from '@/schedule/events'

import { formatCountdown } from './eventText'

const eventHues: Record<Schemas['EventType'], IdentityColors> = {
  practice: identityHues.blue,
  game: identityHues.green,
  tournament: identityHues.violet,
  other: identityHues.slate,
}

/** The top of an event's card: its type, status and title over the color of its type. It covers the card's padding. */
export function EventBanner({ event, isPending }: { event: Schemas['Event']; isPending: boolean }) {
  const { t } = useTranslation('events')
  const { gradient } = isOpen(event) ? eventHues[event.type] : identityHues.slate
  const typeName = t(event.type === 'other' ? 'detail.title' : `types.${event.type}`)
  const caption = [typeName, formatCountdown(event)].filter(Boolean).join(' · ')

  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.banner}>
      <BannerArt name={event.type} />
      <View style={styles.badges}>
        <EventStatusBadge event={event} isPending={isPending} />
        {event.isPrivate && <Badge label={t('status.private')} icon="lock" tone="neutral" />}
      </View>
      <View>
        <Text variant="label" maxFontSizeMultiplier={titleMaxFontScale} style={styles.text}>
          {caption}
        </Text>
        <Text variant="title" role="heading" style={styles.text}>
          {event.title}
        </Text>
      </View>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'space-between',
    gap: spacing.md,
    margin: -spacing.lg,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  // The height of a badge, so that the reply buttons do not move when "Pending" appears.
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, minHeight: 24 },
  text: { color: fixedColors.white },
})
