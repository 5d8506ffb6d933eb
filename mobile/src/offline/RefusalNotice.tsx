import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import { getErrorCodeMessage } from '@/api/errors'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { compactMaxFontScale, spacing, titleMaxFontScale } from '@/constants/layout'
import { useCopyMessage } from '@/hooks/useCopyMessage'
import { createStyles } from '@/hooks/useTheme'
import { appendDraftText } from '@/stores/draftStore'
import { dismissRefusal, enqueueWrite, type Refusal } from '@/stores/offlineQueueStore'

import { getWriteLabel, type MessageWrite } from './queuedWrite'

/** Why a write was refused, with the button that dismisses it. */
export function RefusalNotice({ refusal, style }: { refusal: Refusal; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['offline', 'common'])
  const styles = useStyles()
  const { write, code } = refusal

  return (
    <View role="alert" aria-live="assertive" style={[styles.notice, style]}>
      <View style={styles.summary}>
        <Icon name="alert-circle" color="error" />
        <View style={styles.text}>
          <Text variant="bodyStrong" color="error" maxFontSizeMultiplier={titleMaxFontScale}>
            {getErrorCodeMessage(code)}
          </Text>
          <Text variant="caption" color="bodyText" numberOfLines={3} maxFontSizeMultiplier={compactMaxFontScale}>
            {t(`refused.${write.kind}`, { label: getWriteLabel(write) })}
          </Text>
        </View>
        <IconButton icon="x" label={t('common:dismiss')} color="error" onPress={() => dismissKeepingText(refusal)} />
      </View>
      {write.kind === 'message' && <MessageActions write={write} />}
    </View>
  )
}

function MessageActions({ write }: { write: MessageWrite }) {
  const { t } = useTranslation('offline')
  const styles = useStyles()
  const copyMessage = useCopyMessage()

  function resendMessage() {
    enqueueWrite({ ...write, createdAt: new Date().toISOString() })
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('resend')}
        variant="outline"
        size="compact"
        icon="send"
        maxFontScale={compactMaxFontScale}
        onPress={resendMessage}
      />
      <Button
        label={t('copyMessage')}
        variant="outline"
        size="compact"
        icon="copy"
        maxFontScale={compactMaxFontScale}
        onPress={() => copyMessage(write.text)}
      />
    </View>
  )
}

/** The text of a refused message returns to its thread's composer. */
function dismissKeepingText(refusal: Refusal): void {
  if (refusal.write.kind === 'message') appendDraftText(refusal.write.threadId, refusal.write.text)
  dismissRefusal(refusal)
}

const useStyles = createStyles((colors) => ({
  notice: { paddingLeft: spacing.md, paddingRight: spacing.xs, backgroundColor: colors.errorContainer },
  summary: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
}))
