import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Schemas } from '@/api/types'
import { AuthorAvatar } from '@/components/AuthorAvatar'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useHasLargeText } from '@/hooks/useHasLargeText'

import { getAuthorName } from './postText'
import { TimeAgo } from './TimeAgo'

/** A post's author and age. `children` follow at the end of the row. */
export function PostByline({ post, children }: { post: Schemas['Post']; children?: ReactNode }) {
  const { t } = useTranslation('posts')
  const hasLargeText = useHasLargeText()

  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      {!hasLargeText && <AuthorAvatar author={post.author} size={40} />}
      <View style={[styles.text, hasLargeText && styles.wideText]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getAuthorName(post.author)}
        </Text>
        <Text variant="caption">
          <TimeAgo time={post.createdAt} />
          {!!post.editedAt && ` · ${t('edited')}`}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexWrap: 'wrap' },
  text: { flex: 1 },
  // Leaves room for an icon button, and moves anything wider to the next line.
  wideText: { minWidth: '75%' },
})
