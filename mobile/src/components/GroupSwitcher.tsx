import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { useGroups } from '@/api/groups'
import { compactMaxFontScale, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useColors } from '@/hooks/useTheme'
import { setActiveGroupId, useActiveGroupId } from '@/stores/activeGroupStore'

import { Chip } from './Chip'
import { UnreadBadge } from './UnreadBadge'

/** A chip for each of the user's active groups. One press switches the group of the tabs. */
export function GroupSwitcher() {
  const { t } = useTranslation('groups')
  const colors = useColors()
  const device = useDeviceServices()
  const activeGroupId = useActiveGroupId()
  const groups = useGroups().data?.filter((group) => group.status === 'active') ?? []
  const { scrollViewRef, setViewportWidth, setChipLayout } = useCenteredChip(activeGroupId)

  function switchGroup(groupId: string) {
    device.playHaptic('selection')
    setActiveGroupId(groupId)
  }

  return (
    <View style={styles.switcher} onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        role="radiogroup"
        aria-label={t('header.switcher')}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {groups.map(({ id, name, unreadCount }) => {
          const showsUnread = unreadCount > 0 && id !== activeGroupId
          return (
            <Chip
              key={id}
              label={name}
              aria-label={showsUnread ? t('header.groupWithUnread', { name }) : name}
              isSelected={id === activeGroupId}
              trailing={showsUnread && <UnreadBadge />}
              isSingleLine
              maxFontScale={compactMaxFontScale}
              onPress={() => switchGroup(id)}
              onLayout={(event) => setChipLayout(id, event.nativeEvent.layout)}
              style={styles.chip}
            />
          )
        })}
      </ScrollView>
      <LinearGradient
        colors={[colors.transparentSurface, colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fade, styles.endFade]}
      />
      <LinearGradient
        colors={[colors.surface, colors.transparentSurface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fade, styles.startFade]}
      />
    </View>
  )
}

/** Scrolls the chip of `groupId` to the center of the viewport. */
function useCenteredChip(groupId: string | null) {
  const scrollViewRef = useRef<ScrollView>(null)
  const isMotionReduced = useReducedMotion()
  const [viewportWidth, setViewportWidth] = useState(0)
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({})
  const chipCenter = groupId ? chipCenters[groupId] : undefined

  useEffect(() => {
    if (chipCenter === undefined || viewportWidth === 0) return
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipCenter - viewportWidth / 2), animated: !isMotionReduced })
  }, [chipCenter, viewportWidth, isMotionReduced])

  function setChipLayout(chipGroupId: string, { x, width }: LayoutRectangle) {
    setChipCenters((centers) => ({ ...centers, [chipGroupId]: x + width / 2 }))
  }

  return { scrollViewRef, setViewportWidth, setChipLayout }
}

const styles = StyleSheet.create({
  switcher: { flex: 1 },
  chips: { gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xl },
  chip: { maxWidth: 190 },
  fade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  startFade: { left: 0, width: spacing.md },
  endFade: { right: 0, width: spacing.xl },
})
