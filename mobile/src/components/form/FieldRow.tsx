import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '@/constants/layout'

const MIN_FIELD_WIDTH = 136

/** Fields side by side. They stack on a narrow screen and with large text. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions()

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
})
