import { useRef } from 'react'
import { get, useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { ApiError, getErrorMessage } from '@/api/errors'

export interface FormSubmitOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>
  /** Saves the validated values. A rejection is shown in the form, which keeps its values. */
  onSubmit: (values: Output) => unknown
  /** Maps a server error to a form field. By default, the error's `field` selects the form field of the same name. */
  getErrorField?: (error: ApiError) => string | undefined
}

interface FormSubmit {
  /** Validates and saves. A call during a running submit has no effect. */
  submit: () => Promise<void>
  isSubmitting: boolean
  /** The text of a failed save that belongs to no field. */
  errorMessage?: string
  hasFieldErrors: boolean
}

export function useFormSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
  getErrorField = (error) => error.field,
}: FormSubmitOptions<Values, Output>): FormSubmit {
  const { errors, isSubmitting } = useFormState({ control: form.control })
  // State updates after the next render, which is too late for a second press in the same frame.
  const isRunningRef = useRef(false)

  function showError(error: unknown) {
    const message = getErrorMessage(error)
    const field = error instanceof ApiError ? getErrorField(error) : undefined
    if (field && get(form.getValues(), field) !== undefined) {
      form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true })
    } else {
      form.setError('root', { message })
    }
  }

  async function save(values: Output) {
    try {
      await onSubmit(values)
    } catch (error) {
      showError(error)
    }
  }

  async function submit() {
    if (isRunningRef.current) return
    isRunningRef.current = true
    await form
      .handleSubmit(save)()
      .finally(() => {
        isRunningRef.current = false
      })
  }

  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root')
  return { submit, isSubmitting, errorMessage: errors.root?.message, hasFieldErrors }
}
