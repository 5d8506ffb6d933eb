import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

import { Notice } from '@/components/Notice'

import { useEnablePush, usePushPermission } from './usePushPermission'

/** Offers to turn notifications on while this device does not allow them. */
export function PushDisabledNotice({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('notifications')
  const permission = usePushPermission()
  const enablePush = useEnablePush()

  if (permission === undefined || permission === 'granted') return null
  return (
    <Notice kind="warning" icon="bell-off" message={t(`permission.${permission}`)} onPress={enablePush} style={style} />
  )
}
