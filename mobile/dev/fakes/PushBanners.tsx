import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { dismissBanner, startPushPolling, tapBanner, useBannerStore } from './fakePushService'

/** Shows the newest push that the dev server recorded for this device, as the system would. */
export function PushBanners() {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const push = useBannerStore((state) => state.pushes.at(-1))

  useEffect(() => startPushPolling(), [])

  if (!push) return null
  return (
    <View style={[styles.banner, { top: insets.top + spacing.sm }]}>
      <Touchable
        aria-label={`Push: ${push.title}. ${push.body}`}
        onPress={() => tapBanner(push)}
        style={styles.content}
      >
        <Logo size={36} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{push.title}</Text>
          <Text variant="secondary">{push.body}</Text>
        </View>
      </Touchable>
      <IconButton icon="x" label="Dismiss push" onPress={() => dismissBanner(push)} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.floatingShadow}`,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
}))
