import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useGroup } from '@/api/groups'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { CardLine, ScheduleCardHeader } from '@/components/ScheduleCardHeader'
import { spacing } from '@/constants/layout'
import { capitalize, formatIsoDate, formatShortDate, formatWeekday } from '@/i18n/format'
import { eventTones, formatEventTime, getEventDates } from '@/schedule/events'
import { getTimeRange, type EventFormValues, type Invitees } from '@/schedule/eventValues'
import { countDates, hasInvitees, type ReviewItem } from '@/schedule/reviewItems'

import { ItemFlags } from './ItemFlags'
import { removeItems } from './removeItems'

interface ReviewItemCardProps {
  groupId: string
  item: ReviewItem
  isPast: boolean
  onChooseInvitees: () => void
}

export function ReviewItemCard({ groupId, item, isPast, onChooseInvitees }: ReviewItemCardProps) {
  const { t } = useTranslation('scan')
  const navigation = useNavigation()
  const { values } = item

  return (
    <Card role="group" aria-label={values.title}>
      <View style={styles.top}>
        <View style={styles.summary}>
          <ScheduleCardHeader
            date={formatIsoDate(values.startDate)}
            tone={isPast ? 'neutral' : eventTones[values.type]}
            title={values.title}
            onPress={() => navigation.navigate('ScanItem', { groupId, itemId: item.id })}
          >
            <CardLine text={formatItemTime(values)} />
            <CardLine icon="map-pin" text={values.location} />
            {values.isRepeating && <CardLine icon="repeat" text={t('item.repeats', { count: countDates([item]) })} />}
          </ScheduleCardHeader>
        </View>
        <IconButton
          icon="x"
          label={t('item.remove', { title: values.title })}
          onPress={() => removeItems([item])}
          style={styles.removeButton}
        />
      </View>
      <View style={styles.flags}>
        <ItemFlags item={item} isPast={isPast} />
        {!isPast && <InviteeNotice groupId={groupId} invitees={values.invitees} onPress={onChooseInvitees} />}
      </View>
    </Card>
  )
}

interface InviteeNoticeProps {
  groupId: string
  invitees: Invitees
  onPress: () => void
}

function InviteeNotice({ groupId, invitees, onPress }: InviteeNoticeProps) {
  const { t } = useTranslation('events')
  const myHouseholdId = useGroup(groupId).data?.householdId

  if (!hasInvitees(invitees)) return <Notice kind="warning" message={t('invitees.required')} onPress={onPress} />
  if (invitees === 'all') return <Notice kind="success" message={t('invitees.all')} onPress={onPress} />
  if (invitees.every((householdId) => householdId === myHouseholdId)) {
    return <Notice kind="success" icon="lock" message={t('invitees.private')} onPress={onPress} />
  }
  return <Notice kind="success" message={t('invitees.selectedCount', { count: invitees.length })} onPress={onPress} />
}

/** "Saturday, 9:00 – 10:00 AM". A date in another year is written in full, because its tile shows no year. */
function formatItemTime(values: EventFormValues): string {
  const { start, end } = getTimeRange(values)
  const event = { start: start.toISOString(), end: end.toISOString(), isAllDay: values.isAllDay }
  const { firstDate, lastDate } = getEventDates(event)
  if (firstDate !== lastDate) return formatEventTime(event)
  const day = start.isSame(dayjs(), 'year') ? formatWeekday(start.day()) : formatShortDate(firstDate)
  return `${capitalize(day)}, ${formatEventTime(event)}`
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  summary: { flex: 1 },
  removeButton: { marginTop: -spacing.md, marginRight: -spacing.md },
  flags: { gap: spacing.sm },
})
