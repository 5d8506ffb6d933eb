import { useTranslation } from 'react-i18next'

import { useCreatePost, usePost, useUpdatePost } from '@/api/posts'
import type { Schemas } from '@/api/types'
import { GroupBoundary } from '@/components/GroupBoundary'
import { QueryBoundary } from '@/components/QueryBoundary'
import { useNewResourceId } from '@/hooks/useNewResourceId'
import type { RootScreenProps } from '@/navigation/types'

import { PostForm } from './PostForm'
import { buildPostInput, buildPostPatch } from './postValues'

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
  const id = useNewResourceId()

  return (
    <PostForm
      group={group}
      onSave={(values, uploadIds) => createPost.mutateAsync({ ...buildPostInput(values, uploadIds), id })}
    />
  )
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
