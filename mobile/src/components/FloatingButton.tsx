import { radii, screenMargin } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Touchable } from './Touchable'

interface FloatingButtonProps {
  /** The accessible name. */
  label: string
  icon?: IconName
  onPress: () => void
}

/** The main action of a tab. The list below it needs `floatingButtonClearance` as its bottom padding. */
export function FloatingButton({ label, icon = 'plus', onPress }: FloatingButtonProps) {
  const styles = useStyles()

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  )
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: screenMargin,
    bottom: screenMargin,
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.floatingShadow}`,
  },
}))
