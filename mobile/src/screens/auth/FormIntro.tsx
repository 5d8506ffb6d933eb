import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

export function FormIntro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="secondary">{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs, padding: spacing.xs } })
