import { View } from 'react-native'

import { compactMaxFontScale, minTargetSize, radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Text } from './Text'
import { Touchable } from './Touchable'

interface SegmentedControlProps<Value> {
  /** The accessible name of the whole control. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="button"
                color={isSelected ? 'primary' : 'bodyText'}
                isCentered
                maxFontSizeMultiplier={compactMaxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.sheet, backgroundColor: colors.muted },
  target: { flex: 1, minHeight: minTargetSize, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet - 3,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}))
