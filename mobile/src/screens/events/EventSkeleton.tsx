import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/Card'
import { Skeleton, SkeletonRow, SkeletonScreen } from '@/components/Skeleton'
import { minTargetSize, spacing } from '@/constants/layout'

export function EventSkeleton() {
  return (
    <SkeletonScreen>
      <Card style={styles.card}>
        <View style={styles.banner}>
          <Skeleton height={116} radius={0} />
        </View>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
        <Skeleton height={minTargetSize} />
      </Card>
    </SkeletonScreen>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  banner: { margin: -spacing.lg, marginBottom: spacing.xs },
})
