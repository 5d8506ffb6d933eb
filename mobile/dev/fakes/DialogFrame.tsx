import type { ReactNode } from 'react'
import { Modal, ScrollView, View } from 'react-native'

import { Text } from '@/components/Text'
import { radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

interface DialogFrameProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** A centered modal with the role "dialog" and `title` as its accessible name. */
export function DialogFrame({ title, onClose, children }: DialogFrameProps) {
  const styles = useStyles()

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text variant="cardTitle" isCentered>
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  )
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
  panel: { flexGrow: 0, borderRadius: radii.sheet, backgroundColor: colors.surface },
  content: { gap: spacing.md, padding: spacing.xl },
}))
