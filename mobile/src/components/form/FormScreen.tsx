import { useRef, useState, type ReactNode } from 'react'
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { compactMaxFontScale, screenMargin, spacing } from '@/constants/layout'
import { useIsOnline } from '@/hooks/useIsOnline'

import { Button, type ButtonVariant } from '../Button'
import { Notice } from '../Notice'
import { Screen } from '../Screen'
import { ScreenFooter } from '../ScreenFooter'
import { useDiscardConfirmation } from './useDiscardConfirmation'
import { useFormSubmit, type FormSubmitOptions } from './useFormSubmit'

interface FormScreenProps<Values extends FieldValues, Output> extends FormSubmitOptions<Values, Output> {
  submitLabel: string
  submitVariant?: ButtonVariant
  isSubmitDisabled?: boolean
  /** One sentence above the submit button. */
  footerNote?: string
  /** Decides whether leaving asks for confirmation. Defaults to the form's `isDirty`. */
  hasUnsavedChanges?: boolean
  /** False for a form that saves on the device only. */
  needsConnection?: boolean
  children: ReactNode
}

/** A scrolling form with its submit button above the keyboard. `onSubmit` may navigate away without a confirmation. */
export function FormScreen<Values extends FieldValues, Output = Values>({
  form,
  onSubmit,
  getErrorField,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  footerNote,
  hasUnsavedChanges,
  needsConnection = true,
  children,
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isOnline = useIsOnline()
  const [footerHeight, setFooterHeight] = useState(0)
  const { isDirty } = useFormState({ control: form.control })
  const isSavingRef = useRef(false)

  async function save(values: Output) {
    isSavingRef.current = true
    try {
      await onSubmit(values)
    } finally {
      isSavingRef.current = false
    }
  }

  const { submit, isSubmitting, errorMessage, hasFieldErrors } = useFormSubmit({ form, onSubmit: save, getErrorField })
  useDiscardConfirmation(hasUnsavedChanges ?? isDirty, () => isSavingRef.current)

  function getFooterNote(): string | undefined {
    if (errorMessage) return undefined
    if (hasFieldErrors) return t('form.hasErrors')
    return needsConnection && !isOnline ? t('form.needsConnection') : footerNote
  }

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        extraKeyboardSpace={-insets.bottom}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <FormProvider {...form}>{children}</FormProvider>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter note={getFooterNote()}>
          {!!errorMessage && <Notice kind="error" message={errorMessage} maxFontScale={compactMaxFontScale} />}
          <Button
            label={submitLabel}
            variant={submitVariant}
            size="large"
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={submit}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.md, padding: screenMargin },
})
