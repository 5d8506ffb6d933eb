import type { Schemas } from '@/api/types'
import { PostComposerScreen } from '@/screens/postComposer/PostComposerScreen'
import { PhotoViewerScreen } from '@/screens/posts/PhotoViewerScreen'
import { PostDetailScreen } from '@/screens/posts/PostDetailScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type PostParamList = {
  PostDetail: { postId: string; isCommenting?: boolean }
  /** Edits `postId`, or without it creates a post. */
  PostComposer: { groupId: string; postId?: string }
  PhotoViewer: { photos: Schemas['Attachment'][]; initialIndex: number }
}

export function renderPostRoutes(t: RoutesTranslate) {
  return (
    <>
      <Stack.Screen name="PostDetail" component={PostDetailScreen} options={{ title: t('posts:detail.title') }} />
      <Stack.Screen
        name="PostComposer"
        component={PostComposerScreen}
        options={({ route }) => ({
          ...formScreenOptions,
          title: t(route.params.postId ? 'posts:composer.editTitle' : 'posts:composer.createTitle'),
        })}
      />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        layout={({ children }) => children}
        options={{ title: t('posts:composer.photos'), headerShown: false, animation: 'fade', gestureEnabled: false }}
      />
    </>
  )
}
