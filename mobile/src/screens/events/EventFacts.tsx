import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useMe } from '@/api/account'
import { useNotificationPreferences } from '@/api/notifications'
import type { Schemas } from '@/api/types'
import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { minTargetSize, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { formatDuration, formatTime } from '@/i18n/format'
import { formatSpotsLeft, isOpen } from '@/schedule/events'
import { getEventReminderTime } from '@/schedule/reminders'

import { formatArrivalTime, formatEventDates, formatEventHours, formatPreviousTime } from './eventText'

interface EventFactsProps {
  event: Schemas['Event']
  answer?: Schemas['RsvpAnswer']
}

/** When and where an event is, when to arrive, the user's reminder and the spots left. */
export function EventFacts({ event, answer }: EventFactsProps) {
  const { t } = useTranslation('events')
  const device = useDeviceServices()
  const arrivalTime = formatArrivalTime(event)
  const spotsLeft = formatSpotsLeft(event)
  const hasReminder = isOpen(event) && event.isInvited && answer !== 'no'

  return (
    <View style={styles.facts}>
      <Fact icon="clock" title={formatEventDates(event)}>
        <Text variant="secondary">
          {formatEventHours(event)}
          <PreviousValue text={formatPreviousTime(event)} />
        </Text>
      </Fact>
      {event.location !== '' && (
        <Touchable role="link" onPress={() => void device.openMaps(event.location)}>
          <Fact icon="map-pin" title={event.location}>
            <Text variant="secondary">
              <Text variant="secondary" color="primary">
                {t('detail.directions')}
              </Text>
              <PreviousValue text={event.previousLocation} />
            </Text>
          </Fact>
        </Touchable>
      )}
      {arrivalTime && (
        <Fact icon="flag" title={arrivalTime}>
          <Text variant="secondary">{t('detail.arriveEarly', { duration: formatDuration(event.arrivalLeadMin) })}</Text>
        </Fact>
      )}
      {hasReminder && <ReminderFact event={event} />}
      {isOpen(event) && spotsLeft && <Fact icon="users" title={spotsLeft} />}
    </View>
  )
}

function ReminderFact({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const leadMin = useMe().data?.reminderLeadMin
  const remindersAreOn = useNotificationPreferences(event.groupId).data?.reminders ?? true
  const reminderTime = leadMin && getEventReminderTime(event, leadMin)

  if (!reminderTime || !remindersAreOn) return null
  return (
    <Fact icon="bell" title={t('detail.reminderAt', { time: formatTime(reminderTime) })}>
      <Text variant="secondary">
        {event.isAllDay ? t('detail.dayBefore') : t('detail.reminderLead', { duration: formatDuration(leadMin) })}
      </Text>
    </Fact>
  )
}

function Fact({ icon, title, children }: { icon: IconName; title: string; children?: ReactNode }) {
  const hasLargeText = useHasLargeText()

  return (
    <View style={styles.fact}>
      {!hasLargeText && <IconTile name={icon} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {children}
      </View>
    </View>
  )
}

/** Says "Was" in words, because a screen reader does not announce the line through the text. */
function PreviousValue({ text }: { text?: string }) {
  const { t } = useTranslation('events')

  if (!text) return null
  return (
    <>
      {` · ${t('detail.previously')} `}
      <Text variant="secondary" style={styles.previousValue}>
        {text}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: minTargetSize },
  text: { flex: 1 },
  previousValue: { textDecorationLine: 'line-through' },
})
