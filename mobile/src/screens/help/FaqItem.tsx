import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { spacing } from '@/constants/layout'

export function FaqItem({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.header}>
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && <Text style={styles.answer}>{answer}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: spacing.sm },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.md },
})
