import { View } from 'react-native'

import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from './Icon'
import { ListRow, type ListRowProps } from './ListRow'

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  role?: 'radio' | 'checkbox'
  isSelected: boolean
  onPress: () => void
}

/** A row with a radio button or a checkbox. */
export function ChoiceRow({ role = 'radio', isSelected, ...props }: ChoiceRowProps) {
  const styles = useStyles()
  const indicator = (
    <View style={[styles.indicator, styles[role], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  )

  return <ListRow role={role} aria-checked={isSelected} trailing={indicator} {...props} />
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
