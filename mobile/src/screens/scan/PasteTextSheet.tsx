import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Field } from '@/components/form/Field'
import { createTextSchema } from '@/components/form/schemas'
import { Input } from '@/components/Input'
import { Sheet } from '@/components/Sheet'

const pastedTextSchema = createTextSchema(100_000)

interface PasteTextSheetProps {
  text: string
  onChangeText: (text: string) => void
  onSubmit: () => void
  onClose: () => void
}

/** Open for as long as it is mounted. */
export function PasteTextSheet({ text, onChangeText, onSubmit, onClose }: PasteTextSheetProps) {
  const { t } = useTranslation('scan')
  const error = pastedTextSchema.safeParse(text).error?.issues[0]?.message
  const isValid = text.trim() !== '' && !error

  return (
    <Sheet
      title={t('sources.text')}
      isVisible
      onClose={onClose}
      footer={<Button label={t('paste.submit')} size="large" isDisabled={!isValid} onPress={onSubmit} />}
    >
      <Field label={t('paste.label')} error={error}>
        <Input
          aria-label={t('paste.label')}
          placeholder={t('paste.placeholder')}
          value={text}
          onChangeText={onChangeText}
          hasError={!!error}
          multiline
          autoFocus
          autoCorrect={false}
          style={styles.input}
        />
      </Field>
    </Sheet>
  )
}

const styles = StyleSheet.create({ input: { height: 180 } })
