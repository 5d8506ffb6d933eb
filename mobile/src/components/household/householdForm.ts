import { z } from 'zod'

import type { Schemas } from '@/api/types'
import { getDeviceRegion } from '@/device/region'
import { i18n } from '@/i18n'
import { formatPhone } from '@/i18n/phone'

import { createRequiredTextSchema, createTextSchema } from '../form/schemas'

export const MAX_CHILD_COUNT = 12

export const householdSchema = z.object({
  name: createRequiredTextSchema(60, () => i18n.t('directory:form.nameRequired')),
  // useFieldArray reserves the property `id` for its row keys.
  children: z.array(z.object({ childId: z.string().optional(), name: createTextSchema(60) })),
  phone: createTextSchema(40),
  email: createTextSchema(254).refine((email) => email === '' || z.regexes.unicodeEmail.test(email), {
    error: () => i18n.t('form.invalidEmail'),
  }),
  shareChildren: z.boolean(),
  sharePhone: z.boolean(),
  shareEmail: z.boolean(),
})

export type HouseholdValues = z.infer<typeof householdSchema>

/** Converts a saved or suggested household to form values, with one empty row when it has no children. */
export function createHouseholdValues(household: Schemas['HouseholdInput']): HouseholdValues {
  const children = household.children?.map((child) => ({ childId: child.id, name: child.name })) ?? []

  return {
    name: household.name,
    children: children.length > 0 ? children : [{ name: '' }],
    phone: formatPhone(household.phone ?? ''),
    email: household.email ?? '',
    shareChildren: household.shareChildren ?? true,
    sharePhone: household.sharePhone ?? false,
    shareEmail: household.shareEmail ?? false,
  }
}

export function createHouseholdInput({
  children,
  phone,
  email,
  ...values
}: HouseholdValues): Schemas['HouseholdInput'] {
  return {
    ...values,
    children: children.filter((child) => child.name !== '').map((child) => ({ id: child.childId, name: child.name })),
    phone: phone || undefined,
    email: email || undefined,
    region: getDeviceRegion(),
  }
}
