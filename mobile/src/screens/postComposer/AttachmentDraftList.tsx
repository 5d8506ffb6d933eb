import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { getErrorMessage, isRetryableError } from '@/api/errors'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { RemoteImage } from '@/components/RemoteImage'
import { RetryNotice } from '@/components/RetryNotice'
import { Touchable } from '@/components/Touchable'
import { fixedColors } from '@/constants/colors'
import { minTargetSize, radii, spacing } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'
import { AttachmentRow } from '@/screens/posts/AttachmentRow'
import { formatFileSize } from '@/screens/posts/postText'

import { isUploading, type AttachmentDraft, type AttachmentDrafts } from './useAttachmentDrafts'

interface DraftProps {
  draft: AttachmentDraft
  onRemove: () => void
}

export function AttachmentDraftList({ attachments }: { attachments: AttachmentDrafts }) {
  const styles = useStyles()
  const { drafts, removeDraft } = attachments
  const photos = drafts.filter((draft) => draft.kind === 'photo')
  const files = drafts.filter((draft) => draft.kind === 'file')

  return (
    <>
      <UploadErrors attachments={attachments} />
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((draft) => (
            <PhotoDraft key={draft.key} draft={draft} onRemove={() => removeDraft(draft)} />
          ))}
        </View>
      )}
      {files.map((draft) => (
        <FileDraft key={draft.key} draft={draft} onRemove={() => removeDraft(draft)} />
      ))}
    </>
  )
}

/** Names each file that the server refused. The uploads that may still succeed share one notice and one button. */
function UploadErrors({ attachments: { drafts, retryDraft } }: { attachments: AttachmentDrafts }) {
  const retryableDrafts = drafts.filter((draft) => isRetryableError(draft.error))
  const refusedDrafts = drafts.filter((draft) => draft.error && !isRetryableError(draft.error))

  return (
    <>
      {refusedDrafts.map(({ key, name, error }) => (
        <Notice key={key} kind="error" message={`${name}: ${getErrorMessage(error)}`} />
      ))}
      {retryableDrafts[0] && (
        <RetryNotice error={retryableDrafts[0].error} onRetry={() => retryableDrafts.forEach(retryDraft)} />
      )}
    </>
  )
}

function PhotoDraft({ draft, onRemove }: DraftProps) {
  const { t } = useTranslation('posts')
  const styles = useStyles()

  return (
    <View style={styles.cell}>
      <View style={styles.photo}>
        {!!draft.previewUrl && <RemoteImage url={draft.previewUrl} style={StyleSheet.absoluteFill} />}
        {!draft.uploadId && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {isUploading(draft) ? (
              <UploadProgress draft={draft} />
            ) : (
              <Icon name="alert-circle" size={26} style={styles.overlayIcon} />
            )}
          </View>
        )}
        <Touchable
          aria-label={t('composer.remove', { name: draft.name })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeBadge}>
            <Icon name="x" size={15} style={styles.overlayIcon} />
          </View>
        </Touchable>
      </View>
    </View>
  )
}

function FileDraft({ draft, onRemove }: DraftProps) {
  const { t } = useTranslation('posts')
  const styles = useStyles()

  return (
    <View style={styles.file}>
      <AttachmentRow
        icon={draft.error ? 'alert-circle' : 'file-text'}
        tone={draft.error ? 'error' : 'practice'}
        title={draft.name}
        subtitle={formatFileSize(draft.sizeBytes)}
        trailing={<IconButton icon="x" label={t('composer.remove', { name: draft.name })} onPress={onRemove} />}
      />
      {isUploading(draft) && <UploadProgress draft={draft} />}
    </View>
  )
}

function UploadProgress({ draft }: { draft: AttachmentDraft }) {
  const { t } = useTranslation('posts')

  return <ProgressBar label={t('composer.uploadingName', { name: draft.name })} progress={draft.progress} />
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  photo: { aspectRatio: 1, borderRadius: radii.tile, backgroundColor: colors.muted, overflow: 'hidden' },
  overlay: { justifyContent: 'center', padding: spacing.md, backgroundColor: fixedColors.blackOverlay },
  overlayIcon: { alignSelf: 'center', color: fixedColors.white },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: minTargetSize,
    height: minTargetSize,
    padding: 6,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: fixedColors.blackOverlay },
  file: { gap: spacing.xs },
}))
