import { useNavigation } from '@react-navigation/native'
import dayjs from 'dayjs'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ApiError, getErrorMessage } from '@/api/errors'
import { useCreateEventBatch } from '@/api/events'
import type { Schemas } from '@/api/types'
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { formatShortDate } from '@/i18n/format'
import { buildEventInput } from '@/schedule/eventValues'
import type { ReviewItem } from '@/schedule/reviewItems'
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
  const device = useDeviceServices()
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
    setErrorMessage(undefined)
    try {
      const { items: events } = await createBatch.mutateAsync({ items: inputs })
      if (isSavedRef.current) return
      isSavedRef.current = true
      navigation.goBack()
      showSnackbar({ message: t('events:form.added', { count: events.length }) })
      if (hasIgnoredEdit(inputs, events)) {
        await device.showAlert({ title: t('save.replayedTitle'), message: t('save.replayedMessage') })
      }
    } catch (error) {
      setErrorMessage(formatError(error))
    }
  }

  return { save, isSaving: createBatch.isPending, errorMessage }
}

/** The server ignores the body of a replayed id, so an edit made after a save whose response was lost is not applied. */
function hasIgnoredEdit(inputs: Schemas['EventInput'][], events: Schemas['Event'][]): boolean {
  const eventsById = new Map(events.map((event) => [event.id, event]))

  return inputs.some((input) => {
    const event = eventsById.get(input.id ?? '')
    // The first date of a series can be later than the start of its input.
    if (!event || input.repeat) return false
    return (
      event.title !== input.title ||
      event.location !== input.location ||
      !dayjs(event.start).isSame(input.start) ||
      event.invitedHouseholdIds?.length !== input.invitedHouseholdIds?.length
    )
  })
}
