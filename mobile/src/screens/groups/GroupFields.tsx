import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/Card'
import { ChoiceRow } from '@/components/ChoiceRow'
import { PhotoField } from '@/components/form/PhotoField'
import { TextField } from '@/components/form/TextField'
import { ListCard } from '@/components/ListCard'
import { SectionLabel } from '@/components/SectionLabel'

import { groupSchema, type GroupValues } from './groupForm'

export function GroupFields({ control }: { control: Control<GroupValues> }) {
  const { t } = useTranslation('groups')
  const { field: privacyField } = useController({ control, name: 'privacy' })

  return (
    <>
      <Card>
        <PhotoField control={control} name="photo" shape="banner" />
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="description"
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          isOptional
          multiline
        />
      </Card>
      <SectionLabel>{t('form.privacy')}</SectionLabel>
      <View role="radiogroup" aria-label={t('form.privacy')}>
        <ListCard>
          {groupSchema.shape.privacy.options.map((privacy) => (
            <ChoiceRow
              key={privacy}
              icon={privacy === 'inviteOnly' ? 'link' : 'shield'}
              title={t(`form.${privacy}`)}
              subtitle={t(`form.${privacy}Hint`)}
              isSelected={privacy === privacyField.value}
              onPress={() => privacyField.onChange(privacy)}
            />
          ))}
        </ListCard>
      </View>
    </>
  )
}
