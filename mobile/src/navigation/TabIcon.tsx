import { View } from 'react-native'

import { Icon, type IconName } from '@/components/Icon'
import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

/** The icon of a tab. A pill behind it marks the current tab, so that color is not the only signal. */
export function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }) {
  const styles = useStyles()

  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Icon name={name} size={21} color={isFocused ? 'primary' : 'secondaryText'} />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  pill: { width: 52, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  focused: { backgroundColor: colors.primaryContainer },
}))
