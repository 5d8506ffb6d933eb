import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCreatePost, usePost, useUpdatePost } from '@/api/posts'
import type { Schemas } from '@/api/types'
import { GroupBoundary } from '@/components/GroupBoundary'
import { QueryBoundary } from '@/components/QueryBoundary'
import { useIgnoredEditAlert } from '@/hooks/useIgnoredEditAlert'
import type { RootScreenProps } from '@/navigation/types'

import { PostForm } from './PostForm'
import { buildPostInput, buildPostPatch, hasSameContent, hasSamePollAndPin, type PostValues } from './postValues'

export function PostComposerScreen({ route }: RootScreenProps<'PostComposer'>) {
  const { groupId, postId } = route.params

  return (
    <GroupBoundary groupId={groupId}>
      {(group) => (postId ? <EditPostForm group={group} postId={postId} /> : <NewPostForm group={group} />)}
    </GroupBoundary>
  )
}

function NewPostForm({ group }: { group: Schemas['Group'] }) {
  const createPost = useCreatePost(group.id)
  // One id for all attempts, so that a retry after a lost response creates no second post.
  const [id] = useState(randomUUID)
  const updatePost = useUpdatePost(id)
  const showIgnoredEditAlert = useIgnoredEditAlert()

  async function savePost(values: PostValues, uploadIds: string[]) {
    const isRetry = !createPost.isIdle
    const input = buildPostInput(values, uploadIds)
    const post = await createPost.mutateAsync({ ...input, id })
    if (!isRetry) return
    // The response is the post of an earlier attempt if that one reached the server.
    if (!hasSameContent(post, input)) await updatePost.mutateAsync(buildPostPatch(values, uploadIds, post))
    if (!hasSamePollAndPin(post, input)) await showIgnoredEditAlert()
  }

  return <PostForm group={group} onSave={savePost} />
}

function EditPostForm({ group, postId }: { group: Schemas['Group']; postId: string }) {
  const { t } = useTranslation('posts')
  const postQuery = usePost(postId)
  const updatePost = useUpdatePost(postId)

  return (
    <QueryBoundary query={postQuery} notFoundTitle={t('detail.unavailable')}>
      {(post) => (
        <PostForm
          group={group}
          post={post}
          onSave={(values, uploadIds) => updatePost.mutateAsync(buildPostPatch(values, uploadIds, post))}
        />
      )}
    </QueryBoundary>
  )
}
