import dayjs from 'dayjs'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useSchedule } from '@/api/schedule'
import type { Schemas } from '@/api/types'
import { EmptyState } from '@/components/EmptyState'
import { Icon } from '@/components/Icon'
import { QueryBoundary } from '@/components/QueryBoundary'
import { SearchField } from '@/components/SearchField'
import { Sheet } from '@/components/Sheet'
import { SkeletonList } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { createSearchMatcher } from '@/i18n/search'
import { isOpen } from '@/schedule/events'
import { ScheduleLinkRow } from '@/screens/posts/ScheduleLinkRow'

type PostLink = Schemas['PostLink']

const MAX_ROW_COUNT = 30
const MIN_SEARCHABLE_COUNT = 8

interface ScheduleLinkSheetProps {
  groupId: string
  onSelect: (link: PostLink) => void
  onClose: () => void
}

/** Picks one of the group's events and sign-ups of the next year. Open for as long as it is mounted. */
export function ScheduleLinkSheet({ groupId, onSelect, onClose }: ScheduleLinkSheetProps) {
  const { t } = useTranslation('posts')
  const today = dayjs().startOf('day')
  const scheduleQuery = useSchedule({ from: today.toISOString(), to: today.add(1, 'year').toISOString() }, groupId)

  return (
    <Sheet title={t('linkPicker.title')} isVisible onClose={onClose}>
      <QueryBoundary query={scheduleQuery} skeleton={<SkeletonList count={2} />}>
        {(items) => <LinkChoices links={items.flatMap(convertToLinks)} onSelect={onSelect} />}
      </QueryBoundary>
    </Sheet>
  )
}

function LinkChoices({ links, onSelect }: { links: PostLink[]; onSelect: (link: PostLink) => void }) {
  const { t } = useTranslation('posts')
  const [searchText, setSearchText] = useState('')
  const isMatch = createSearchMatcher(searchText)
  const matches = links.filter((link) => isMatch(link.title))

  return (
    <View style={styles.list}>
      {links.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('linkPicker.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.slice(0, MAX_ROW_COUNT).map((link) => (
        <ScheduleLinkRow
          key={link.eventId ?? link.signUpId}
          link={link}
          trailing={<Icon name="plus" color="primary" />}
          onPress={() => onSelect(link)}
        />
      ))}
      {matches.length > MAX_ROW_COUNT && (
        <Text variant="caption" isCentered>
          {t('linkPicker.hasMore')}
        </Text>
      )}
      {matches.length === 0 && <EmptyState illustration="calendar" title={t('linkPicker.empty')} />}
    </View>
  )
}

/** Returns no link for an item that is cancelled or has ended. */
function convertToLinks({ event, signUp }: Schemas['ScheduleItem']): PostLink[] {
  if (event && isOpen(event))
    return [{ eventId: event.id, title: event.title, start: event.start, date: event.startDate }]
  if (signUp && isOpen(signUp)) {
    return [{ signUpId: signUp.id, title: signUp.title, start: signUp.start, date: signUp.eventDate }]
  }
  return []
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } })
