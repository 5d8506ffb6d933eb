import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'

import { Illustration, type IllustrationName } from './Illustration'
import { Text } from './Text'

interface EmptyStateProps {
  illustration: IllustrationName
  title: string
  message?: string
  /** The buttons of the next actions. */
  children?: ReactNode
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.column}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={styles.column}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  column: { width: '100%', maxWidth: 280, gap: spacing.sm },
})
