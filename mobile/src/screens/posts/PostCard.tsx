import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { LinkifiedText } from '@/components/LinkifiedText'
import { Text } from '@/components/Text'

export const PostCard = memo(function PostCard({ post }: { post: Schemas['Post'] }) {
  const { t } = useTranslation()

  return (
    <Card>
      <Text variant="bodyStrong">{post.author?.displayName ?? t('formerMember')}</Text>
      <LinkifiedText text={post.text} />
    </Card>
  )
})
