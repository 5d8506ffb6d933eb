import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useAttendance, useRequestRsvps } from '@/api/events'
import type { Schemas } from '@/api/types'
import { Avatar } from '@/components/Avatar'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ExpandableRows } from '@/components/ExpandableRows'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { SectionLabel } from '@/components/SectionLabel'
import { SkeletonCard } from '@/components/Skeleton'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { compactMaxFontScale, radii, spacing } from '@/constants/layout'
import { useIsOnline } from '@/hooks/useIsOnline'
import { createStyles } from '@/hooks/useTheme'
import { formatList } from '@/i18n/format'
import { isOpen } from '@/schedule/events'

const TABS = ['going', 'maybe', 'no', 'unanswered'] as const

type AttendanceTab = (typeof TABS)[number]

interface AttendanceRow {
  id: string
  name: string
  photoUrl?: string
  subtitle?: string
}

/** Who answered what. For admins only. */
export function AttendanceSection({ event }: { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const isOnline = useIsOnline()
  const { data: attendance, error, refetch } = useAttendance(event.id)

  return (
    <>
      <SectionLabel>{t('attendance.heading')}</SectionLabel>
      {attendance && (
        <Card>
          <AttendanceTabs attendance={attendance} />
          {isOpen(event) && <RsvpRequest eventId={event.id} attendance={attendance} />}
        </Card>
      )}
      {!attendance && error && (
        <Notice kind={isOnline ? 'error' : 'offline'} message={getErrorMessage(error)} onPress={() => void refetch()} />
      )}
      {!attendance && !error && <SkeletonCard leading="avatar" hasButtons />}
    </>
  )
}

function listRows(attendance: Schemas['Attendance'], tab: AttendanceTab): AttendanceRow[] {
  if (tab === 'unanswered') return attendance.unansweredHouseholds
  return attendance.attendees
    .filter((attendee) => attendee.answer === tab)
    .map(({ user, childNames, householdName }) => ({
      id: user.id,
      name: user.displayName,
      photoUrl: user.photoUrl,
      subtitle: formatList(childNames) || householdName,
    }))
}

function AttendanceTabs({ attendance }: { attendance: Schemas['Attendance'] }) {
  const { t } = useTranslation('events')
  const styles = useStyles()
  const [selectedTab, setSelectedTab] = useState<AttendanceTab>('going')
  const rows = listRows(attendance, selectedTab)

  return (
    <>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => {
          const isSelected = tab === selectedTab
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => setSelectedTab(tab)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="heading" color={isSelected ? 'primary' : undefined}>
                {listRows(attendance, tab).length}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'primary' : undefined}
                maxFontSizeMultiplier={compactMaxFontScale}
                isCentered
              >
                {t(`attendance.tabs.${tab}`)}
              </Text>
            </Touchable>
          )
        })}
      </View>
      {rows.length === 0 ? (
        <Text variant="secondary" isCentered style={styles.empty}>
          {t(`attendance.empty.${selectedTab}`)}
        </Text>
      ) : (
        <ExpandableRows
          key={selectedTab}
          items={rows}
          initialCount={6}
          renderRow={({ id, name, photoUrl, subtitle }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={subtitle}
              leading={
                <Avatar
                  id={id}
                  name={name}
                  photoUrl={photoUrl}
                  maxInitials={selectedTab === 'unanswered' ? 1 : undefined}
                />
              }
            />
          )}
        />
      )}
    </>
  )
}

function RsvpRequest({ eventId, attendance }: { eventId: string; attendance: Schemas['Attendance'] }) {
  const { t } = useTranslation('events')
  const requestRsvps = useRequestRsvps(eventId)
  const { remindableHouseholdCount, rsvpRequestedAt, unansweredHouseholds } = attendance

  if (remindableHouseholdCount === 0) {
    return (
      rsvpRequestedAt && unansweredHouseholds.length > 0 && <Notice kind="success" message={t('attendance.reminded')} />
    )
  }
  return (
    <>
      {requestRsvps.error && <Notice kind="error" message={getErrorMessage(requestRsvps.error)} />}
      <Button
        label={t('attendance.remind', { count: remindableHouseholdCount })}
        icon="send"
        variant="tonal"
        isLoading={requestRsvps.isPending}
        onPress={() => requestRsvps.mutate()}
      />
    </>
  )
}

const useStyles = createStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: spacing.xs },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.input },
  selectedTab: { backgroundColor: colors.primaryContainer },
  empty: { paddingVertical: spacing.md },
}))
