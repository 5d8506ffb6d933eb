import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { compactMaxFontScale, spacing } from '@/constants/layout'
import type { RsvpState } from '@/hooks/useRsvp'
import { createStyles } from '@/hooks/useTheme'

import { Chip } from './Chip'

const ANSWERS = ['going', 'maybe', 'no'] as const

export function RsvpButtons({ eventTitle, rsvp, isPending, setRsvp }: RsvpState & { eventTitle: string }) {
  const { t } = useTranslation('events')
  const styles = useStyles()
  const selectedIcon = isPending ? 'clock' : 'check'

  return (
    <View role="radiogroup" aria-label={t('replyTo', { title: eventTitle })} style={styles.row}>
      {ANSWERS.map((answer) => {
        const isSelected = answer === rsvp?.answer
        return (
          <Chip
            key={answer}
            label={t(`answers.${answer}`)}
            icon={isSelected ? selectedIcon : undefined}
            isSelected={isSelected && !isPending}
            aria-checked={isSelected}
            maxFontScale={compactMaxFontScale}
            onPress={() => setRsvp({ answer, childIds: rsvp?.childIds })}
            style={[styles.button, isSelected && isPending && styles.pending]}
          />
        )
      })}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
  pending: { borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}))
