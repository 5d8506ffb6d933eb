import { View } from 'react-native'

import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'

/** A decorative radio button or checkbox. The control around it carries the role and the state. */
export function ChoiceIndicator({ shape, isSelected }: { shape: 'radio' | 'checkbox'; isSelected: boolean }) {
  const styles = useStyles()

  return (
    <View style={[styles.indicator, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
