import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'

import { spacing } from '@/constants/layout'

import { Icon, type IconName } from '../Icon'
import { useInputStyles } from '../Input'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { Field, type FieldLayoutProps } from './Field'

interface PickerFieldProps extends FieldLayoutProps {
  valueText?: string
  placeholder?: string
  icon?: IconName
  error?: string
  onPress: () => void
}

/** A field that looks like a text box and opens a picker. Its accessible name is "label, value". */
export function PickerField({ valueText, placeholder, icon = 'chevron-down', onPress, ...props }: PickerFieldProps) {
  const { t } = useTranslation()
  const inputStyles = useInputStyles()
  const text = valueText ?? placeholder ?? t('form.choose')

  function handlePress() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field {...props}>
      <Touchable
        aria-label={`${props.label}, ${text}`}
        onPress={handlePress}
        style={[inputStyles.box, styles.box, !!props.error && inputStyles.invalid]}
      >
        <Text variant="secondary" color={valueText ? 'headingText' : 'secondaryText'} style={styles.text}>
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Field>
  )
}

const styles = StyleSheet.create({
  box: { gap: spacing.xs, padding: spacing.md },
  text: { flex: 1, fontSize: 16 },
})
