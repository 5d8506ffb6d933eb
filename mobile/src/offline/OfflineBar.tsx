import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Notice } from '@/components/Notice'
import { compactMaxFontScale, screenMargin } from '@/constants/layout'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useOfflineQueueStore } from '@/stores/offlineQueueStore'

export function OfflineBar() {
  const isOnline = useIsOnline()

  return isOnline ? null : <OfflineNotice />
}

function OfflineNotice() {
  const { t } = useTranslation('offline')
  const writes = useOfflineQueueStore((state) => state.writes)
  const kind = writes.every((write) => write.kind === writes[0]?.kind) ? writes[0]?.kind : 'mixed'
  const message = kind ? t(`pending.${kind}`, { count: writes.length }) : t('idle')

  return (
    <View role="status" aria-live="polite">
      <Notice kind="offline" message={message} maxFontScale={compactMaxFontScale} style={styles.bar} />
    </View>
  )
}

const styles = StyleSheet.create({ bar: { borderRadius: 0, paddingHorizontal: screenMargin } })
