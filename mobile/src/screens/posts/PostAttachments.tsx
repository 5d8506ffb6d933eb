import { useNavigation } from '@react-navigation/native'
import { ActivityIndicator } from 'react-native'

import type { Schemas } from '@/api/types'
import { Icon } from '@/components/Icon'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { useColors } from '@/hooks/useTheme'

import { AttachmentRow } from './AttachmentRow'
import { PollView } from './PollView'
import { formatFileSize } from './postText'
import { ScheduleLinkRow } from './ScheduleLinkRow'
import { useDownloadAttachment } from './useDownloadAttachment'

type Attachment = Schemas['Attachment']

/** Everything below a post's text. The keys reset the parts' state when the list recycles the card. */
export function PostAttachments({ post }: { post: Schemas['Post'] }) {
  const navigation = useNavigation()
  const listAttachments = (kind: Attachment['kind']) => post.attachments.filter((item) => item.kind === kind)

  function openScheduleLink() {
    if (post.link?.eventId) navigation.navigate('EventDetail', { eventId: post.link.eventId })
    if (post.link?.signUpId) navigation.navigate('SignUpDetail', { signUpId: post.link.signUpId })
  }

  return (
    <>
      {post.poll && <PollView key={post.poll.id} postId={post.id} poll={post.poll} />}

      {listAttachments('file').map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      {listAttachments('link').map((link) => (
        <WebLinkRow key={link.id} link={link} />
      ))}
      {post.link && (
        <ScheduleLinkRow link={post.link} trailing={<Icon name="chevron-right" />} onPress={openScheduleLink} />
      )}
    </>
  )
}

function FileRow({ file }: { file: Attachment }) {
  const colors = useColors()
  const download = useDownloadAttachment()

  return (
    <AttachmentRow
      icon="file-text"
      tone="practice"
      title={file.name}
      subtitle={formatFileSize(file.sizeBytes)}
      trailing={
        download.isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="download" size={18} />
        )
      }
      onPress={() => !download.isPending && download.mutate(file)}
    />
  )
}

function WebLinkRow({ link }: { link: Attachment }) {
  const { openUrl } = useDeviceServices()

  return (
    <AttachmentRow
      icon="link"
      tone="tournament"
      title={link.name}
      subtitle={link.url}
      trailing={<Icon name="external-link" size={18} />}
      onPress={() => void openUrl(link.url)}
    />
  )
}
