import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useMyHousehold } from '@/api/households'
import type { Schemas } from '@/api/types'
import { PersonAvatar } from '@/components/PersonAvatar'
import { Chip } from '@/components/Chip'
import { ChipGroup } from '@/components/ChipGroup'
import { Field } from '@/components/form/Field'
import { Notice } from '@/components/Notice'
import { RsvpButtons } from '@/components/RsvpButtons'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import type { RsvpState } from '@/hooks/useRsvp'

interface RsvpSectionProps {
  event: Schemas['Event']
  rsvpState: RsvpState
}

/** The user's RSVP, the children that it covers, and the RSVPs of the other adults in the household. */
export function RsvpSection({ event, rsvpState }: RsvpSectionProps) {
  const { t } = useTranslation('events')

  if (!event.isInvited) return <Notice message={t('detail.notInvited')} />
  return (
    <>
      <RsvpButtons event={event} {...rsvpState} />
      <ChildChoices groupId={event.groupId} {...rsvpState} />
      {event.householdRsvps.map(({ user, answer }) => (
        <View key={user.id} style={styles.householdRsvp}>
          <PersonAvatar person={user} size={28} />
          <Text variant="secondary" style={styles.householdRsvpText}>
            {t('detail.householdReply', { name: user.displayName, answer: t(`answers.${answer}`) })}
          </Text>
        </View>
      ))}
    </>
  )
}

function ChildChoices({ groupId, rsvp, setRsvp }: RsvpState & { groupId: string }) {
  const { t } = useTranslation('events')
  const children = useMyHousehold(groupId).data?.children ?? []

  if (!rsvp || rsvp.answer === 'no' || children.length < 2) return null

  const isComing = (childId: string) => rsvp.childIds?.includes(childId) ?? true
  const toggleChild = (toggledId: string) => {
    const childIds = children.map((child) => child.id).filter((id) => (id === toggledId ? !isComing(id) : isComing(id)))
    setRsvp({ answer: rsvp.answer, childIds })
  }

  return (
    <Field label={t('detail.children')}>
      <ChipGroup role="group" label={t('detail.children')}>
        {children.map((child) => (
          <Chip
            key={child.id}
            role="checkbox"
            label={child.name}
            icon={isComing(child.id) ? 'check' : 'plus'}
            isSelected={isComing(child.id)}
            isTonal
            onPress={() => toggleChild(child.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}

const styles = StyleSheet.create({
  householdRsvp: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  householdRsvpText: { flex: 1 },
})
