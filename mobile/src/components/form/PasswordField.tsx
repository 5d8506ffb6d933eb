import { useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { IconButton } from '../IconButton'
import { TextField, type TextFieldProps } from './TextField'

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation()
  const [isRevealed, setIsRevealed] = useState(false)

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  )
}
