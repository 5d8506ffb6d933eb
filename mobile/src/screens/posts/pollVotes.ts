import type { Schemas } from '@/api/types'

type Poll = Schemas['Poll']

/** Returns the user's selection after a tap on `optionId`. A tap on a selected option withdraws it. */
export function toggleOption(poll: Poll, optionId: string): string[] {
  const selectedIds = poll.options.filter((option) => option.isSelected).map((option) => option.id)
  if (selectedIds.includes(optionId)) return selectedIds.filter((id) => id !== optionId)
  return poll.multi ? [...selectedIds, optionId] : [optionId]
}

/** Returns `poll` with the counts that it has once the user's selection is `optionIds`. */
export function applyVote(poll: Poll, optionIds: string[]): Poll {
  const hadVoted = poll.options.some((option) => option.isSelected)
  return {
    ...poll,
    voterCount: poll.voterCount - Number(hadVoted) + Number(optionIds.length > 0),
    options: poll.options.map((option) => {
      const isSelected = optionIds.includes(option.id)
      return { ...option, isSelected, voteCount: option.voteCount - Number(option.isSelected) + Number(isSelected) }
    }),
  }
}
