import { useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Chip } from '@/components/Chip'
import { ChipGroup } from '@/components/ChipGroup'
import { Field } from '@/components/form/Field'
import { spacing } from '@/constants/layout'

import type { SignUpFormValues } from './signUpValues'

const templates = [
  { name: 'snacks', capacity: 1 },
  { name: 'volunteers', capacity: 3 },
  { name: 'carpool', capacity: 2 },
] as const

type Template = (typeof templates)[number]

/** Starting points for a new sign-up. A template replaces the previous template's texts, and keeps what the user typed. */
export function TemplateChips() {
  const { t } = useTranslation('signUps')
  const { getValues, setValue, clearErrors } = useFormContext<SignUpFormValues>()
  const [selectedTemplate, setSelectedTemplate] = useState<Template>()
  const getTitle = ({ name }: Template) => t(`templates.${name}.name`)
  const listLabels = ({ name }: Template): string[] => [t(`templates.${name}.first`), t(`templates.${name}.second`)]

  function applyTemplate(template: Template) {
    const replaceableTexts = selectedTemplate ? ['', getTitle(selectedTemplate), ...listLabels(selectedTemplate)] : ['']
    const typedSlots = getValues('slots').filter((slot) => !replaceableTexts.includes(slot.label))
    const templateSlots = listLabels(template).map((label) => ({ label, capacity: template.capacity }))
    if (replaceableTexts.includes(getValues('title'))) setValue('title', getTitle(template), { shouldDirty: true })
    setValue('slots', [...templateSlots, ...typedSlots], { shouldDirty: true })
    clearErrors(['title', 'slots'])
    setSelectedTemplate(template)
  }

  return (
    <Field label={t('form.templates')}>
      <ChipGroup label={t('form.templates')}>
        {templates.map((template) => (
          <Chip
            key={template.name}
            label={getTitle(template)}
            isSelected={template === selectedTemplate}
            onPress={() => applyTemplate(template)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: spacing.sm } })
