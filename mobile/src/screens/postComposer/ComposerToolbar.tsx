import { Keyboard, StyleSheet, View } from 'react-native'

import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { Tone } from '@/constants/colors'
import { compactMaxFontScale, spacing } from '@/constants/layout'

export interface ComposerTool {
  label: string
  icon: IconName
  tone: Tone
  isDisabled?: boolean
  onPress: () => void
}

/** The row of buttons that add something to a post. */
export function ComposerToolbar({ tools }: { tools: ComposerTool[] }) {
  return (
    <View style={styles.toolbar}>
      {tools.map(({ label, icon, tone, isDisabled, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss()
            onPress()
          }}
          style={[styles.tool, isDisabled && styles.disabled]}
        >
          <IconTile name={icon} tone={tone} />
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={compactMaxFontScale}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.4 },
})
