import { Keyboard, StyleSheet, View } from 'react-native'

import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import type { Tone } from '@/constants/colors'
import { spacing, titleMaxFontScale } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'

export interface ComposerTool {
  label: string
  icon: IconName
  tone: Tone
  isDisabled?: boolean
  onPress: () => void
}

/** The row of buttons that add something to a post. */
export function ComposerToolbar({ tools }: { tools: ComposerTool[] }) {
  const hasLargeText = useHasLargeText()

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
          style={[styles.tool, hasLargeText && styles.wideTool, isDisabled && styles.disabled]}
        >
          <IconTile name={icon} tone={tone} />
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={titleMaxFontScale}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.sm },
  tool: { width: '20%', alignItems: 'center', gap: spacing.xs },
  wideTool: { width: '33%' },
  disabled: { opacity: 0.4 },
})
