import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/constants/layout'

interface ChipGroupProps {
  /** The accessible name. */
  label: string
  role?: 'radiogroup' | 'group'
  children: ReactNode
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ label, role = 'radiogroup', children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } })
