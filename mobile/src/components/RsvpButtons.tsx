import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@/api/types'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'
import type { RsvpState } from '@/hooks/useRsvp'
import { createStyles } from '@/hooks/useTheme'
import { InlineRefusal } from '@/offline/InlineRefusal'

import { Chip } from './Chip'

const ANSWERS = ['going', 'maybe', 'no'] as const

export function RsvpButtons({ event, rsvp, isPending, setRsvp }: RsvpState & { event: Schemas['Event'] }) {
  const { t } = useTranslation('events')
  const styles = useStyles()
  const hasLargeText = useHasLargeText()
  const selectedIcon = isPending ? 'clock' : 'check'

  return (
    <>
      {/* Above the buttons it takes the position that was pressed, which is on the screen. */}
      <InlineRefusal targetId={event.id} />
      <View role="radiogroup" aria-label={t('replyTo', { title: event.title })} style={styles.row}>
        {ANSWERS.map((answer) => {
          const isSelected = answer === rsvp?.answer
          return (
            <Chip
              key={answer}
              label={t(`answers.${answer}`)}
              icon={isSelected ? selectedIcon : undefined}
              isSelected={isSelected}
              isTonal={isPending}
              onPress={() => setRsvp({ answer, childIds: rsvp?.childIds })}
              style={[
                hasLargeText ? styles.wrappingButton : styles.button,
                hasLargeText && answer === 'going' && styles.ownRow,
                isSelected && isPending && styles.pending,
              ]}
            />
          )
        })}
      </View>
    </>
  )
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  wrappingButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  // With a row of its own, no button changes row when the icon of the selected one appears.
  ownRow: { width: '100%' },
  pending: { borderStyle: 'dashed', borderColor: colors.primary },
}))
