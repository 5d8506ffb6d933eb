import { useFieldArray, useWatch, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Button } from '../Button'
import { Card } from '../Card'
import { Divider } from '../Divider'
import { SwitchField } from '../form/SwitchField'
import { TextField } from '../form/TextField'
import { IconButton } from '../IconButton'
import { SectionLabel } from '../SectionLabel'
import { MAX_CHILD_COUNT, type HouseholdValues } from './householdForm'

interface HouseholdFieldsProps {
  control: Control<HouseholdValues>
}

/** The household's name, children and contact details, each with its share toggle. */
export function HouseholdFields({ control }: HouseholdFieldsProps) {
  const { t } = useTranslation('directory')

  return (
    <>
      <SectionLabel>{t('form.household')}</SectionLabel>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
        />
        <ChildFields control={control} />
        <Divider />
        <ShareToggle control={control} name="shareChildren" />
      </Card>
      <SectionLabel>{t('form.contact')}</SectionLabel>
      <Card>
        <TextField
          control={control}
          name="phone"
          label={t('form.phone')}
          isOptional
          inputMode="tel"
          autoComplete="tel"
        />
        <ShareToggle control={control} name="sharePhone" />
        <Divider />
        <TextField
          control={control}
          name="email"
          label={t('form.email')}
          isOptional
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ShareToggle control={control} name="shareEmail" />
      </Card>
    </>
  )
}

function ChildFields({ control }: HouseholdFieldsProps) {
  const { t } = useTranslation('directory')
  const { fields, append, remove } = useFieldArray({ control, name: 'children' })

  return (
    <>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`children.${index}.name`}
          label={t('form.child', { number: index + 1 })}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            <IconButton icon="x" label={t('form.removeChild', { number: index + 1 })} onPress={() => remove(index)} />
          }
        />
      ))}
      {fields.length < MAX_CHILD_COUNT && (
        <Button
          label={t('form.addChild')}
          icon="plus"
          variant="tonal"
          onPress={() => append({ name: '' })}
          style={styles.addButton}
        />
      )}
    </>
  )
}

function ShareToggle({
  control,
  name,
}: HouseholdFieldsProps & { name: 'shareChildren' | 'sharePhone' | 'shareEmail' }) {
  const { t } = useTranslation('directory')
  const isShared = useWatch({ control, name })

  return (
    <SwitchField
      control={control}
      name={name}
      label={t(`form.${name}`)}
      hint={t(isShared ? 'form.shared' : 'form.unshared')}
    />
  )
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } })
