import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { z } from 'zod'

import { spacing } from '@/constants/layout'

import { Button, type ButtonVariant } from '../Button'
import { Notice } from '../Notice'
import { Sheet } from '../Sheet'
import { createTextSchema } from './schemas'
import { TextField } from './TextField'
import { useFormSubmit } from './useFormSubmit'

interface TextPromptSheetProps {
  title: string
  label: string
  placeholder: string
  hint: string
  initialText?: string
  maxLength: number
  submitLabel: string
  submitVariant?: ButtonVariant
  /** Receives the trimmed text, which may be empty. A rejection is shown, and keeps the sheet open. */
  onSubmit: (text: string) => unknown
  onClose: () => void
  /** Shown above the field. */
  children?: ReactNode
}

/** A sheet that asks for one optional line of text. Open for as long as it is mounted. */
export function TextPromptSheet({
  title,
  initialText = '',
  maxLength,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: TextPromptSheetProps) {
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: createTextSchema(maxLength) })),
  })
  const { submit, isSubmitting, errorMessage } = useFormSubmit({
    form,
    onSubmit: async ({ text }) => {
      await onSubmit(text)
      onClose()
    },
  })

  return (
    <Sheet
      title={title}
      isVisible
      onClose={onClose}
      footer={
        <Button label={submitLabel} variant={submitVariant} size="large" isLoading={isSubmitting} onPress={submit} />
      }
    >
      <View style={styles.content}>
        {children}
        <TextField control={form.control} name="text" isOptional enterKeyHint="done" {...fieldProps} />
        {!!errorMessage && <Notice kind="error" message={errorMessage} />}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.md } })
