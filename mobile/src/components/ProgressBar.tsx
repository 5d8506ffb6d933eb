import { View } from 'react-native'

import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

interface ProgressBarProps {
  /** The accessible name. */
  label: string
  /** From 0 to 1; other values are clamped. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles()
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.muted, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}))
