import { useTranslation } from 'react-i18next'
import { create } from 'zustand'

import { Button } from '@/components/Button'
import { Text } from '@/components/Text'
import type { AlertOptions, ConfirmOptions } from '@/device/DeviceServices'

import { DialogFrame } from './DialogFrame'

interface Dialog extends Partial<ConfirmOptions> {
  title: string
  resolve: (isConfirmed: boolean) => void
}

const useDialogStore = create<{ dialogs: Dialog[] }>(() => ({ dialogs: [] }))

/** Queues a dialog. Without `confirmLabel` it has one "OK" button. */
export function showFakeDialog(options: AlertOptions | ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) =>
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...options, resolve }] }))
  )
}

function closeDialog(dialog: Dialog, isConfirmed: boolean): void {
  useDialogStore.setState(({ dialogs }) => ({ dialogs: dialogs.filter((other) => other !== dialog) }))
  dialog.resolve(isConfirmed)
}

/** Stands in for system alerts, and for the apps that the phone would open. */
export function FakeDialogHost() {
  const { t } = useTranslation(['common', 'device'])
  const dialog = useDialogStore((state) => state.dialogs[0])

  if (!dialog) return null
  return (
    <DialogFrame title={dialog.title} onClose={() => closeDialog(dialog, false)}>
      {!!dialog.message && (
        <Text selectable isCentered>
          {dialog.message}
        </Text>
      )}
      <Button
        label={dialog.confirmLabel ?? t('device:ok')}
        variant={dialog.isDestructive ? 'destructive' : 'primary'}
        onPress={() => closeDialog(dialog, true)}
      />
      {!!dialog.confirmLabel && (
        <Button label={dialog.cancelLabel ?? t('cancel')} variant="text" onPress={() => closeDialog(dialog, false)} />
      )}
    </DialogFrame>
  )
}
