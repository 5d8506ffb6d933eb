import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, TextInput, useWindowDimensions, View } from 'react-native'

import { defaultMaxFontScale, minTargetSize, spacing } from '@/constants/layout'
import { typography } from '@/constants/typography'
import { createStyles, useColors } from '@/hooks/useTheme'

import { FieldError } from './form/Field'
import { createTextSchema } from './form/schemas'
import { IconButton } from './IconButton'
import { ScreenFooter } from './ScreenFooter'

const textSchema = createTextSchema(4000)

interface ComposerBarProps {
  /** The placeholder and the accessible name of the text box. */
  label: string
  value: string
  onChangeText: (value: string) => void
  /** Receives the trimmed text, which is neither empty nor over the length limit. */
  onSend: (text: string) => void
  /** Replaces the send button with a spinner. */
  isSending?: boolean
  autoFocus?: boolean
  /** Shown above the text box. */
  children?: ReactNode
}

/** The text box and send button of a message or a comment. Its screen keeps it above the keyboard. */
export function ComposerBar({
  label,
  value,
  onChangeText,
  onSend,
  isSending = false,
  autoFocus,
  children,
}: ComposerBarProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const colors = useColors()
  const fontScale = Math.min(useWindowDimensions().fontScale, defaultMaxFontScale)
  const { data: text, error } = textSchema.safeParse(value)

  return (
    <ScreenFooter>
      {children}
      <FieldError message={error?.issues[0]?.message} />
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          multiline
          autoFocus={autoFocus}
          maxFontSizeMultiplier={defaultMaxFontScale}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          style={[
            styles.input,
            value === '' && { height: minTargetSize + typography.body.lineHeight * Math.max(0, fontScale - 1) },
          ]}
        />
        {isSending ? (
          <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            icon="send"
            label={t('send')}
            color="onPrimary"
            background="primary"
            isDisabled={!text}
            onPress={() => text && onSend(text)}
          />
        )}
      </View>
    </ScreenFooter>
  )
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: minTargetSize,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: minTargetSize / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    fontFamily: typography.secondary.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.headingText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  spinner: { width: minTargetSize, height: minTargetSize },
}))
