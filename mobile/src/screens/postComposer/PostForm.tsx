import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import { FormScreen } from '@/components/form/FormScreen'
import { SwitchField } from '@/components/form/SwitchField'
import { ListCard } from '@/components/ListCard'
import { Notice } from '@/components/Notice'
import { showSnackbar } from '@/stores/snackbarStore'

import { PostFields } from './PostFields'
import { createPostValues, postSchema, type PostValues } from './postValues'
import { isUploading, useAttachmentDrafts } from './useAttachmentDrafts'

interface PostFormProps {
  group: Schemas['Group']
  /** The post to edit. */
  post?: Schemas['Post']
  onSave: (values: PostValues, uploadIds: string[]) => Promise<unknown>
}

export function PostForm({ group, post, onSave }: PostFormProps) {
  const { t } = useTranslation(['posts', 'common'])
  const navigation = useNavigation()
  const form = useForm({ defaultValues: createPostValues(post), resolver: zodResolver(postSchema) })
  const attachments = useAttachmentDrafts(post?.attachments ?? [])
  const uploadIds = attachments.drafts.flatMap((draft) => draft.uploadId ?? [])
  const areUploadsComplete = uploadIds.length === attachments.drafts.length

  async function save(values: PostValues) {
    await onSave(values, uploadIds)
    if (navigation.isFocused()) navigation.goBack()
    showSnackbar({ message: t(post ? 'composer.saved' : 'composer.posted') })
  }

  function getFooterNote(): string | undefined {
    if (areUploadsComplete) return undefined
    const count = attachments.drafts.filter(isUploading).length
    return count > 0 ? t('composer.uploading', { count }) : t('composer.uploadFailed')
  }

  return (
    <FormScreen
      form={form}
      onSubmit={save}
      getErrorField={(error) => (error.field === 'text' ? 'text' : undefined)}
      submitLabel={t(post ? 'common:save' : 'composer.submit')}
      isSubmitDisabled={!areUploadsComplete}
      footerNote={getFooterNote()}
      hasUnsavedChanges={form.formState.isDirty || attachments.hasChanges}
    >
      <PostFields control={form.control} attachments={attachments} group={group} isEditing={post !== undefined} />
      {post?.poll && <Notice message={t('composer.pollLocked')} />}
      {!post && group.role === 'admin' && (
        <ListCard>
          <SwitchField
            control={form.control}
            name="pinned"
            icon="bookmark"
            label={t('menu.pin')}
            hint={t('composer.pinHint')}
          />
        </ListCard>
      )}
    </FormScreen>
  )
}
