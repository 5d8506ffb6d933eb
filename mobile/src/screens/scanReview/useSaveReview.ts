import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError, getErrorMessage } from '@/api/errors'
import { useCreateEventBatch } from '@/api/events'
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation'
import { formatShortDate } from '@/i18n/format'
import { buildEventBatch } from '@/schedule/eventBatch'
import { buildEventInput } from '@/schedule/eventValues'
import type { ReviewItem } from '@/schedule/reviewItems'
import { listOtherReviewItems } from '@/stores/scanReviewStore'
import { showSnackbar } from '@/stores/snackbarStore'

interface SaveReview {
  save: () => Promise<void>
  isSaving: boolean
  errorMessage?: string
}

/** Saves all of `items` or none, and then closes the review. Until then, leaving asks for confirmation. */
export function useSaveReview(groupId: string, items: ReviewItem[]): SaveReview {
  const { t } = useTranslation(['scan', 'events'])
  const navigation = useNavigation()
  const createBatch = useCreateEventBatch(groupId)
  const [errorMessage, setErrorMessage] = useState<string>()
  const isSavedRef = useRef(false)
  useDiscardConfirmation(true, () => isSavedRef.current)

  function formatError(error: unknown): string {
    const itemIndex = error instanceof ApiError ? error.field?.match(/^items\.(\d+)/)?.[1] : undefined
    const values = itemIndex ? items[Number(itemIndex)]?.values : undefined
    const message = getErrorMessage(error)
    if (!values) return message
    return t('save.itemError', { title: values.title, date: formatShortDate(values.startDate), message })
  }

  async function save() {
    const inputs = items.map(({ id, values }) => ({ ...buildEventInput(values), id }))
    // An earlier attempt may have stored items that the user has since removed or filtered out.
    const removedIds = listOtherReviewItems(items).map(({ id }) => id)
    setErrorMessage(undefined)
    try {
      const { items: events } = await createBatch.mutateAsync({ ...buildEventBatch(inputs), removedIds })
      if (isSavedRef.current) return
      isSavedRef.current = true
      navigation.goBack()
      showSnackbar({ message: t('events:form.added', { count: events.length }) })
    } catch (error) {
      setErrorMessage(formatError(error))
    }
  }

  return { save, isSaving: createBatch.isPending, errorMessage }
}
