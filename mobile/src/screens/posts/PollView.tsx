import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { useSetPollVote } from '@/api/posts'
import type { Schemas } from '@/api/types'
import { ChoiceIndicator } from '@/components/ChoiceIndicator'
import { Notice } from '@/components/Notice'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { createStyles } from '@/hooks/useTheme'

import { applyVote, toggleOption } from './pollVotes'

/** A poll's live results. A tap votes, and shows the vote while its request is in flight. */
export function PollView({ postId, poll: savedPoll }: { postId: string; poll: Schemas['Poll'] }) {
  const { t } = useTranslation('posts')
  const styles = useStyles()
  const { playHaptic } = useDeviceServices()
  const vote = useSetPollVote(postId)
  const poll = vote.isPending ? applyVote(savedPoll, vote.variables) : savedPoll

  function handlePress(optionId: string) {
    playHaptic('selection')
    vote.mutate(toggleOption(poll, optionId))
  }

  return (
    <View style={styles.stack}>
      <View role={poll.multi ? 'group' : 'radiogroup'} aria-label={t('poll.title')} style={styles.stack}>
        {poll.options.map((option) => (
          <PollOption key={option.id} poll={poll} option={option} onPress={() => handlePress(option.id)} />
        ))}
      </View>
      <Text variant="caption">
        {poll.voterCount > 0 ? t('poll.voterCount', { count: poll.voterCount }) : t('poll.noVotes')}
        {' · '}
        {t(poll.multi ? 'poll.chooseSeveral' : 'poll.chooseOne')}
      </Text>
      {vote.isError && <Notice kind="error" message={getErrorMessage(vote.error)} onDismiss={vote.reset} />}
    </View>
  )
}

interface PollOptionProps {
  poll: Schemas['Poll']
  option: Schemas['PollOption']
  onPress: () => void
}

function PollOption({ poll, option, onPress }: PollOptionProps) {
  const { t } = useTranslation('posts')
  const styles = useStyles()
  const { label, voteCount, isSelected } = option
  const role = poll.multi ? 'checkbox' : 'radio'
  const percentage = poll.voterCount > 0 ? (voteCount / poll.voterCount) * 100 : 0

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={t('poll.option', { label, count: voteCount })}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.bar, isSelected && styles.selectedBar, { width: `${percentage}%` }]} />
      <View style={styles.optionContent}>
        <ChoiceIndicator shape={role} isSelected={isSelected} />
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {poll.voterCount > 0 && (
          <Text variant="button" color={isSelected ? 'primary' : 'bodyText'}>
            {voteCount}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  stack: { gap: spacing.sm },
  option: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedOption: { borderColor: colors.primary },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.muted, opacity: 0.6 },
  selectedBar: { backgroundColor: colors.primaryContainer, opacity: 1 },
  optionContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  label: { flex: 1 },
}))
