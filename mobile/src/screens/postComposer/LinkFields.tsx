import type { Control, UseFieldArrayReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/Card'
import { TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'

import type { PostValues } from './postValues'

interface LinkFieldsProps {
  control: Control<PostValues>
  links: UseFieldArrayReturn<PostValues, 'links'>
}

export function LinkFields({ control, links }: LinkFieldsProps) {
  const { t } = useTranslation('posts')

  return (
    <Card>
      {links.fields.map((field, index) => {
        const label = t('composer.linkNumber', { number: index + 1 })
        return (
          <TextField
            key={field.id}
            control={control}
            name={`links.${index}.url`}
            label={label}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            trailing={
              <IconButton icon="x" label={t('composer.remove', { name: label })} onPress={() => links.remove(index)} />
            }
          />
        )
      })}
    </Card>
  )
}
