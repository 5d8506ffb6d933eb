import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { PasswordField } from '@/components/form/PasswordField'
import { TextField, type TextFieldProps } from '@/components/form/TextField'

type FieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('auth')

  return (
    <TextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}

export function DisplayNameField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('auth')

  return (
    <TextField
      label={t('name')}
      hint={t('nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  )
}

export function NewPasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation('auth')

  return <PasswordField hint={t('passwordHint')} autoComplete="new-password" {...props} />
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation('auth')

  return (
    <TextField
      label={t('code.label')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.code}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ code: { fontSize: 24, letterSpacing: 8, textAlign: 'center' } })
