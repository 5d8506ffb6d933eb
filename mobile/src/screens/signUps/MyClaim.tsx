import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useMe } from '@/api/account'
import type { Schemas } from '@/api/types'
import { PersonAvatar } from '@/components/PersonAvatar'
import { Button } from '@/components/Button'
import { TextPromptSheet } from '@/components/form/TextPromptSheet'
import { ListRow } from '@/components/ListRow'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import { i18n } from '@/i18n'
import { countDaysFromToday, formatMonthDay, formatWeekday } from '@/i18n/format'
import { isOpen } from '@/schedule/events'
import { getDayBeforeReminderTime } from '@/schedule/reminders'

import type { SlotClaim } from './useSlotClaim'

const DAYS_PER_WEEK = 7

interface MyClaimProps {
  signUp: Schemas['SignUp']
  slot: Schemas['Slot']
  claim: SlotClaim
}

/** The user's own claim, with its note and "Release". */
export function MyClaim({ signUp, slot, claim }: MyClaimProps) {
  const { t } = useTranslation(['signUps', 'common'])
  const hasLargeText = useHasLargeText()
  const me = useMe().data
  const [isEditingNote, setIsEditingNote] = useState(false)
  const canChange = isOpen(signUp)
  const noteAction = t(claim.note ? 'slot.editNote' : 'slot.addNote')

  return (
    <>
      <ListRow
        title={t('common:you')}
        subtitle={claim.note || (canChange ? formatReminder(signUp.eventDate) : undefined)}
        leading={me && <PersonAvatar person={me} />}
        action={
          canChange && (
            <Button
              label={t('slot.release')}
              aria-label={t('slot.releaseLabel', { label: slot.label })}
              variant="tonal"
              onPress={claim.releaseSlot}
            />
          )
        }
      />
      {canChange && (
        <Button
          label={noteAction}
          icon="edit-2"
          variant="text"
          onPress={() => setIsEditingNote(true)}
          style={!hasLargeText && styles.noteButton}
        />
      )}
      {isEditingNote && (
        <TextPromptSheet
          title={noteAction}
          label={t('slot.note')}
          placeholder={t('slot.notePlaceholder')}
          hint={t('slot.noteHint')}
          initialText={claim.note}
          maxLength={200}
          submitLabel={t('slot.saveNote')}
          onSubmit={claim.claimSlot}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </>
  )
}

/** "Reminder on Friday", or undefined once the reminder's time has passed. */
function formatReminder(eventDate: string): string | undefined {
  const reminderTime = getDayBeforeReminderTime(eventDate)
  if (!reminderTime) return undefined
  const dayOffset = countDaysFromToday(reminderTime)
  if (dayOffset === 0) return i18n.t('signUps:slot.reminderToday')
  const day = dayOffset < DAYS_PER_WEEK ? formatWeekday(reminderTime.getDay()) : formatMonthDay(reminderTime)
  return i18n.t('signUps:slot.reminder', { day })
}

const styles = StyleSheet.create({
  // Aligns the button with the text of the row above, past the avatar.
  noteButton: { alignSelf: 'flex-start', marginLeft: 52, marginTop: -8, paddingHorizontal: 0 },
})
