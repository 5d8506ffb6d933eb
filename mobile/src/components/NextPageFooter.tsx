import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { getErrorMessage } from '@/api/errors'
import { spacing } from '@/constants/layout'
import { useColors } from '@/hooks/useTheme'

import { Button } from './Button'
import { Text } from './Text'

type PagedQuery = Pick<UseInfiniteQueryResult, 'isFetchingNextPage' | 'isFetchNextPageError' | 'error'> & {
  fetchNextPage: () => unknown
}

/** The end of a paged list: a spinner while the next page loads, or its error with "Try again". */
export function NextPageFooter({ query }: { query: PagedQuery }) {
  const { t } = useTranslation()
  const colors = useColors()

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.primary} style={styles.footer} />
  }
  if (!query.isFetchNextPageError) return null
  return (
    <View style={styles.footer}>
      <Text variant="secondary" isCentered>
        {getErrorMessage(query.error)}
      </Text>
      <Button label={t('tryAgain')} variant="text" onPress={() => query.fetchNextPage()} />
    </View>
  )
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.lg } })
