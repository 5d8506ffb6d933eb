import { useTranslation } from 'react-i18next'
import { create } from 'zustand'

import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'

import type { ActionSheetOptions, SheetAction } from '../DeviceServices'

const useActionSheetStore = create<{ options: ActionSheetOptions | null }>(() => ({ options: null }))

export function showDrawnActionSheet(options: ActionSheetOptions): void {
  useActionSheetStore.setState({ options })
}

function closeActionSheet(): void {
  useActionSheetStore.setState({ options: null })
}

function runAction(action: SheetAction): void {
  closeActionSheet()
  action.onPress()
}

/** Draws the action sheet where the system has none, which is everywhere but iOS. */
export function ActionSheetHost() {
  const { t } = useTranslation('device')
  const options = useActionSheetStore((state) => state.options)

  if (!options) return null
  return (
    <Sheet isVisible title={options.title ?? t('options')} onClose={closeActionSheet}>
      {options.actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          tone={action.isDestructive ? 'error' : undefined}
          trailing={null}
          onPress={() => runAction(action)}
        />
      ))}
    </Sheet>
  )
}
