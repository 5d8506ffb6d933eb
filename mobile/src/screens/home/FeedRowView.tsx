import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { EventCard } from '@/components/EventCard'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { SectionLabel } from '@/components/SectionLabel'
import { SignUpCard } from '@/components/SignUpCard'
import { formatDayHeading } from '@/i18n/format'
import { PostCard } from '@/screens/posts/PostCard'

import type { FeedRow } from './feedRows'

export function FeedRowView({ row, groupId }: { row: FeedRow; groupId: string }) {
  const { t } = useTranslation('home')
  const navigation = useNavigation()

  switch (row.kind) {
    case 'sectionHeading':
      return <SectionLabel>{t(`sections.${row.section}`)}</SectionLabel>
    case 'dayHeading':
      return <SectionLabel>{formatDayHeading(row.date)}</SectionLabel>
    case 'post':
      return <PostCard post={row.post} />
    case 'event':
      return <EventCard event={row.event} date={row.date} />
    case 'signUp':
      return <SignUpCard signUp={row.signUp} />
    case 'nothingUpcoming':
      return (
        <ListCard>
          <ListRow
            icon="calendar"
            title={t('empty.title')}
            subtitle={t('empty.addEvent')}
            onPress={() => navigation.navigate('EventForm', { groupId })}
          />
        </ListCard>
      )
    case 'scheduleLink':
      return (
        <Button
          label={t('openSchedule')}
          icon="calendar"
          variant="tonal"
          onPress={() => navigation.navigate('Tabs', { screen: 'Schedule' })}
        />
      )
  }
}
