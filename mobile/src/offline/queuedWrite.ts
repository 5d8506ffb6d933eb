import { z } from 'zod'

const rsvpWriteSchema = z.object({
  kind: z.literal('rsvp'),
  groupId: z.string(),
  eventId: z.string(),
  eventTitle: z.string(),
  answer: z.enum(['going', 'maybe', 'no']),
  childIds: z.array(z.string()).optional(),
})

const claimWriteSchema = z.object({
  kind: z.literal('claim'),
  groupId: z.string(),
  signUpId: z.string(),
  slotId: z.string(),
  slotLabel: z.string(),
  /** False releases the slot. */
  isClaimed: z.boolean(),
  note: z.string().optional(),
})

const messageWriteSchema = z.object({
  kind: z.literal('message'),
  groupId: z.string(),
  threadId: z.string(),
  /** Generated on the device, so that a retry cannot create a second message. */
  messageId: z.string(),
  text: z.string(),
  createdAt: z.string(),
})

export const queuedWriteSchema = z.discriminatedUnion('kind', [rsvpWriteSchema, claimWriteSchema, messageWriteSchema])

export type RsvpWrite = z.infer<typeof rsvpWriteSchema>
export type ClaimWrite = z.infer<typeof claimWriteSchema>
export type MessageWrite = z.infer<typeof messageWriteSchema>
export type QueuedWrite = z.infer<typeof queuedWriteSchema>

/** Returns the id of the resource that `write` sets. The queue holds one write for each target. */
export function getTargetId(write: QueuedWrite): string {
  switch (write.kind) {
    case 'rsvp':
      return write.eventId
    case 'claim':
      return write.slotId
    case 'message':
      return write.messageId
  }
}

/** Returns the text by which the user recognizes `write` in a refusal. */
export function getWriteLabel(write: QueuedWrite): string {
  switch (write.kind) {
    case 'rsvp':
      return write.eventTitle
    case 'claim':
      return write.slotLabel
    case 'message':
      return write.text
  }
}
