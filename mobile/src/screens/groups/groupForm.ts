import { z } from 'zod'

import { photoSchema } from '@/components/form/photoValue'
import { createRequiredTextSchema, createTextSchema } from '@/components/form/schemas'
import { i18n } from '@/i18n'

export const groupSchema = z.object({
  name: createRequiredTextSchema(60, () => i18n.t('groups:form.nameRequired')),
  description: createTextSchema(500),
  privacy: z.enum(['inviteOnly', 'adminApproval']),
  photo: photoSchema,
})

export type GroupValues = z.infer<typeof groupSchema>
