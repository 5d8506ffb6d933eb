import { StyleSheet, View } from 'react-native'

import { Skeleton, SkeletonScreen } from '@/components/Skeleton'
import { radii, spacing } from '@/constants/layout'

const BUBBLES = [
  { width: '68%', height: 78, isOwn: false },
  { width: '44%', height: 58, isOwn: false },
  { width: '60%', height: 40, isOwn: true },
  { width: '72%', height: 78, isOwn: false },
  { width: '48%', height: 40, isOwn: true },
] as const

export function MessageSkeleton() {
  return (
    <SkeletonScreen style={styles.screen}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && <Skeleton width={30} height={30} />}
          <Skeleton width={width} height={height} radius={radii.card} />
        </View>
      ))}
    </SkeletonScreen>
  )
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownRow: { justifyContent: 'flex-end' },
})
