import { useState } from 'react'
import { useController, useFieldArray, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { defaultMaxFontScale } from '@/constants/layout'
import { ScheduleLinkRow } from '@/screens/posts/ScheduleLinkRow'

import { AttachmentDraftList } from './AttachmentDraftList'
import { ComposerToolbar, type ComposerTool } from './ComposerToolbar'
import { LinkFields } from './LinkFields'
import { PollFields } from './PollFields'
import { MAX_LINK_COUNT, type PostValues } from './postValues'
import { ScheduleLinkSheet } from './ScheduleLinkSheet'
import type { AttachmentDrafts } from './useAttachmentDrafts'
import { useAttachmentPickers } from './useAttachmentPickers'

/** Five lines of text at the default text size. */
const TEXT_MIN_HEIGHT = 132

interface PostFieldsProps {
  control: Control<PostValues>
  attachments: AttachmentDrafts
  group: Schemas['Group']
  /** An existing post cannot gain or change a poll. */
  isEditing: boolean
}

export function PostFields({ control, attachments, group, isEditing }: PostFieldsProps) {
  const { t } = useTranslation('posts')
  const fontScale = Math.min(useWindowDimensions().fontScale, defaultMaxFontScale)
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false)
  const { pickPhotos, pickFiles } = useAttachmentPickers(attachments)
  const links = useFieldArray({ control, name: 'links' })
  const pollOptions = useFieldArray({ control, name: 'pollOptions' })
  const { value: scheduleLink, onChange: setScheduleLink } = useController({ control, name: 'scheduleLink' }).field
  const hasPoll = pollOptions.fields.length > 0

  const tools: ComposerTool[] = [
    { label: t('composer.photos'), icon: 'image', tone: 'primary', onPress: pickPhotos },
    { label: t('composer.file'), icon: 'paperclip', tone: 'practice', onPress: pickFiles },
    {
      label: t('composer.link'),
      icon: 'link',
      tone: 'tournament',
      isDisabled: links.fields.length >= MAX_LINK_COUNT,
      onPress: () => links.append({ url: '' }),
    },
    {
      label: t('poll.title'),
      icon: 'bar-chart-2',
      tone: 'pinned',
      isDisabled: hasPoll || isEditing,
      onPress: () => pollOptions.append([{ label: '' }, { label: '' }], { focusIndex: 0 }),
    },
    { label: t('composer.event'), icon: 'calendar', tone: 'warning', onPress: () => setIsLinkSheetOpen(true) },
  ]

  return (
    <>
      <Card>
        <TextField
          control={control}
          name="text"
          label={t('composer.textLabel', { groupName: group.name })}
          placeholder={t(hasPoll ? 'composer.pollPlaceholder' : 'composer.placeholder')}
          multiline
          autoFocus={!isEditing}
          style={{ minHeight: TEXT_MIN_HEIGHT * fontScale }}
        />
        <ComposerToolbar tools={tools} />
        <AttachmentDraftList attachments={attachments} />
        {scheduleLink && (
          <>
            <ScheduleLinkRow
              link={scheduleLink}
              trailing={
                <IconButton
                  icon="x"
                  label={t('composer.remove', { name: scheduleLink.title })}
                  onPress={() => setScheduleLink(null)}
                />
              }
            />
            <Text variant="caption">{t('composer.scheduleLinkHint')}</Text>
          </>
        )}
      </Card>
      {hasPoll && <PollFields control={control} options={pollOptions} />}
      {links.fields.length > 0 && <LinkFields control={control} links={links} />}
      {isLinkSheetOpen && (
        <ScheduleLinkSheet
          groupId={group.id}
          onSelect={(link) => {
            setScheduleLink(link)
            setIsLinkSheetOpen(false)
          }}
          onClose={() => setIsLinkSheetOpen(false)}
        />
      )}
    </>
  )
}
