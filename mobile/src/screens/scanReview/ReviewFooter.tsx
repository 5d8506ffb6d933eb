import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { ScreenFooter } from '@/components/ScreenFooter'
import { compactMaxFontScale } from '@/constants/layout'
import { useIsOnline } from '@/hooks/useIsOnline'
import { countDates, hasInvitees, type ReviewItem } from '@/schedule/reviewItems'

import { useSaveReview } from './useSaveReview'

interface ReviewFooterProps {
  groupId: string
  /** The items that Save creates. */
  items: ReviewItem[]
  pastCount: number
  /** The number of items that the filter leaves out. */
  hiddenCount: number
}

/** The Save button, with the reason that it is disabled. */
export function ReviewFooter({ groupId, items, pastCount, hiddenCount }: ReviewFooterProps) {
  const { t } = useTranslation(['scan', 'events', 'common'])
  const isOnline = useIsOnline()
  const { save, isSaving, errorMessage } = useSaveReview(groupId, items)
  const dateCount = countDates(items)

  function getDisabledReason(): string | undefined {
    const uninvitedCount = items.filter(({ values }) => !hasInvitees(values.invitees)).length
    if (items.length === 0) return t('save.noMatch')
    if (pastCount > 0) return t('save.hasPast', { count: pastCount })
    if (uninvitedCount > 0) return t('save.needsInvitees', { count: uninvitedCount })
    return isOnline ? undefined : t('common:form.needsConnection')
  }

  function getReadyNote(): string | undefined {
    if (hiddenCount > 0) return t('save.hidden', { count: hiddenCount })
    return errorMessage ? undefined : t('save.ready')
  }

  const disabledReason = getDisabledReason()
  const hasCount = !disabledReason && dateCount > 1

  return (
    <ScreenFooter note={disabledReason ?? getReadyNote()}>
      {!!errorMessage && <Notice kind="error" message={errorMessage} maxFontScale={compactMaxFontScale} />}
      <Button
        label={hasCount ? t('events:form.saveDates', { count: dateCount }) : t('common:save')}
        size="large"
        isLoading={isSaving}
        isDisabled={!!disabledReason}
        onPress={save}
      />
    </ScreenFooter>
  )
}
