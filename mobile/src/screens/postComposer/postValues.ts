import { z } from 'zod'

import { getErrorCodeMessage } from '@/api/errors'
import type { Schemas } from '@/api/types'
import { createTextSchema } from '@/components/form/schemas'
import { i18n } from '@/i18n'

const MAX_TEXT_LENGTH = 4000
export const MAX_LINK_COUNT = 10
export const MIN_OPTION_COUNT = 2
export const MAX_OPTION_COUNT = 10
const MAX_LINK_LENGTH = 2000
const MAX_OPTION_LENGTH = 80

/** An http or https URL with a dotted host and no credentials. */
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@:]+\.[^\s/?#@:]+(:\d+)?([/?#]\S*)?$/i

/** Completes an address typed without a scheme, such as "example.com/form". */
function addScheme(url: string): string {
  return url === '' || /^https?:\/\//i.test(url) ? url : `https://${url}`
}

const linkSchema = z.object({
  url: createTextSchema(MAX_LINK_LENGTH)
    .transform(addScheme)
    .refine((url) => url === '' || WEB_URL_PATTERN.test(url), { error: () => getErrorCodeMessage('invalid_link') }),
})

const pollOptionsSchema = z
  .array(z.object({ label: createTextSchema(MAX_OPTION_LENGTH) }))
  .superRefine((options, context) => {
    const labels = options.map(({ label }) => label.toLowerCase())
    const addIssue = (index: number, message: string) =>
      context.addIssue({ code: 'custom', path: [index, 'label'], message })

    if (labels.length > 0 && labels.filter(Boolean).length < MIN_OPTION_COUNT) {
      addIssue(labels.indexOf(''), i18n.t('posts:composer.tooFewOptions'))
    }
    labels.forEach((label, index) => {
      if (label !== '' && labels.indexOf(label) < index) addIssue(index, i18n.t('posts:composer.duplicateOption'))
    })
  })

/** Blank links and blank poll options are omitted from the post. No option at all means no poll. */
export const postSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH),
  links: z.array(linkSchema),
  pollOptions: pollOptionsSchema,
  isMultiChoice: z.boolean(),
  scheduleLink: z.custom<Schemas['PostLink'] | null>(),
  pinned: z.boolean(),
})

export type PostValues = z.infer<typeof postSchema>

export function createPostValues(post?: Schemas['Post']): PostValues {
  return {
    text: post?.text ?? '',
    links: (post?.attachments ?? []).filter(({ kind }) => kind === 'link').map(({ url }) => ({ url })),
    pollOptions: [],
    isMultiChoice: false,
    scheduleLink: post?.link ?? null,
    pinned: false,
  }
}

export function buildPostInput(values: PostValues, uploadIds: string[]): Schemas['PostInput'] {
  const options = values.pollOptions.map(({ label }) => label).filter(Boolean)
  return {
    ...buildContent(values, uploadIds),
    poll: options.length > 0 ? { options, multi: values.isMultiChoice } : undefined,
    eventId: values.scheduleLink?.eventId,
    signUpId: values.scheduleLink?.signUpId,
    pinned: values.pinned,
  }
}

export function buildPostPatch(values: PostValues, uploadIds: string[], post: Schemas['Post']): Schemas['PostPatch'] {
  const { eventId = null, signUpId = null } = values.scheduleLink ?? {}
  // A post whose linked event was deleted has no `link`. Sending null would widen its audience to the whole group.
  const hasLink = Boolean(values.scheduleLink ?? post.link)
  return { ...buildContent(values, uploadIds), ...(hasLink && { eventId, signUpId }) }
}

function buildContent({ text, links }: PostValues, uploadIds: string[]) {
  return { text, uploadIds, links: links.map(({ url }) => url).filter(Boolean) }
}
