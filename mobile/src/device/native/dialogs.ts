import { ActionSheetIOS, Alert, Platform } from 'react-native'

import { i18n } from '@/i18n'

import type { ActionSheetOptions, AlertOptions, ConfirmOptions } from '../DeviceServices'
import { showDrawnActionSheet } from './ActionSheetHost'

export function showAlert({ title, message }: AlertOptions): Promise<void> {
  return new Promise((resolve) =>
    Alert.alert(title, message, [{ text: i18n.t('device:ok'), onPress: () => resolve() }])
  )
}

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel ?? i18n.t('cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) }
    )
  )
}

export function showActionSheet({ title, actions }: ActionSheetOptions): void {
  if (Platform.OS !== 'ios') return showDrawnActionSheet({ title, actions })

  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...actions.map((action) => action.label), i18n.t('cancel')],
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
    },
    (selectedIndex) => actions[selectedIndex]?.onPress()
  )
}
