import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { InviteePicker } from '@/components/eventForm/InviteePicker'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import type { Invitees } from '@/schedule/eventValues'
import { hasInvitees, type ReviewItem } from '@/schedule/reviewItems'
import { updateReviewItems } from '@/stores/scanReviewStore'

interface InviteeSheetProps {
  groupId: string
  items: ReviewItem[]
  note?: string
  onClose: () => void
}

/** Sets the invitees of `items`. Open for as long as it is mounted. */
export function InviteeSheet({ groupId, items, note, onClose }: InviteeSheetProps) {
  const { t } = useTranslation(['scan', 'events'])
  const onlyItem = items.length === 1 ? items[0] : undefined
  const [invitees, setInvitees] = useState<Invitees>(onlyItem?.values.invitees ?? [])

  function applyInvitees() {
    updateReviewItems(items, (item) => ({ ...item, values: { ...item.values, invitees } }))
    onClose()
  }

  return (
    <Sheet
      title={t('events:invitees.heading')}
      isVisible
      onClose={onClose}
      footer={
        <Button
          label={t('invitees.apply', { count: items.length })}
          size="large"
          isDisabled={!hasInvitees(invitees)}
          onPress={applyInvitees}
        />
      }
    >
      <InviteePicker groupId={groupId} value={invitees} onChange={setInvitees} />
      {!!note && <Notice icon="lock" message={note} />}
    </Sheet>
  )
}
