import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'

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
  const columnStyle = [styles.column, !useHasLargeText() && styles.narrowColumn]

  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <View style={columnStyle}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {!!children && <View style={columnStyle}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: spacing.xl,
  },
  column: { width: '100%', gap: spacing.sm },
  narrowColumn: { maxWidth: 280 },
})
