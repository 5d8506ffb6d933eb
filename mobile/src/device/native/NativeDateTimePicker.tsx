import SystemDateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'

import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { useColors } from '@/hooks/useTheme'
import { getLocale } from '@/i18n/format'

import type { DateTimePickerProps } from '../DeviceServices'

/** Android's picker is a dialog with its own buttons. */
function AndroidDateTimePicker({ title: _title, onConfirm, onCancel, ...props }: DateTimePickerProps) {
  // The dialog reopens at its initial value whenever a callback's identity changes, so the first ones are kept.
  const [handlers] = useState(() => ({
    onValueChange: (_event: unknown, value: Date) => onConfirm(value),
    onDismiss: onCancel,
  }))

  return <SystemDateTimePicker {...props} {...handlers} />
}

/** The picker of iOS is an inline view, so a sheet supplies the title and the buttons. */
function IosDateTimePicker({ title, value, onConfirm, onCancel, ...props }: DateTimePickerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [selectedValue, setSelectedValue] = useState(value)

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t('done')} size="large" onPress={() => onConfirm(selectedValue)} />}
    >
      <SystemDateTimePicker
        {...props}
        value={selectedValue}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={getLocale()}
        accentColor={colors.primary}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.picker}
      />
    </Sheet>
  )
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } })
