import type { ReactNode } from 'react'
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { spacing } from '@/constants/layout'

import { FirstLineIcon } from '../FirstLineIcon'
import { Text } from '../Text'

/** Binds a field to the form value at `name`, whose type is `Value`. */
export interface ControlledProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, FieldValues>
  name: FieldPathByValue<Values, Value>
}

export interface FieldLayoutProps {
  label: string
  isOptional?: boolean
  /** Shown below the control while it has no error. */
  hint?: string
  containerStyle?: StyleProp<ViewStyle>
}

interface FieldProps extends FieldLayoutProps {
  error?: string
  children: ReactNode
}

/** A label, a control, and its hint or error. */
export function Field({ label, isOptional, hint, error, containerStyle, children }: FieldProps) {
  const { t } = useTranslation()

  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="captionStrong">{isOptional ? t('form.optionalLabel', { label }) : label}</Text>
      {children}
      <FieldError message={error} />
      {!error && !!hint && <Text variant="caption">{hint}</Text>}
    </View>
  )
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <FirstLineIcon name="alert-circle" color="error" textVariant="captionStrong" />
      <Text variant="captionStrong" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
})
