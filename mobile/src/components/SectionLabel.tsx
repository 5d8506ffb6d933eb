import { StyleSheet } from 'react-native'

import { spacing } from '@/constants/layout'

import { Text, type TextProps } from './Text'

export function SectionLabel({ style, ...props }: Pick<TextProps, 'children' | 'style' | 'color'>) {
  return <Text variant="label" role="heading" style={[styles.label, style]} {...props} />
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm, marginHorizontal: spacing.xs } })
