import type { Control, UseFieldArrayReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { SwitchField } from '@/components/form/SwitchField'
import { TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'

import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, type PostValues } from './postValues'

interface PollFieldsProps {
  control: Control<PostValues>
  options: UseFieldArrayReturn<PostValues, 'pollOptions'>
}

export function PollFields({ control, options }: PollFieldsProps) {
  const { t } = useTranslation('posts')
  const optionCount = options.fields.length

  return (
    <Card>
      <View style={styles.header}>
        <Text variant="cardTitle" role="heading">
          {t('poll.title')}
        </Text>
        <IconButton icon="trash-2" label={t('composer.removePoll')} onPress={() => options.remove()} />
      </View>
      {options.fields.map((field, index) => {
        const label = t('composer.option', { number: index + 1 })
        return (
          <TextField
            key={field.id}
            control={control}
            name={`pollOptions.${index}.label`}
            label={label}
            trailing={
              optionCount > MIN_OPTION_COUNT && (
                <IconButton
                  icon="x"
                  label={t('composer.remove', { name: label })}
                  onPress={() => options.remove(index)}
                />
              )
            }
          />
        )
      })}
      {optionCount < MAX_OPTION_COUNT && (
        <Button
          label={t('composer.addOption')}
          icon="plus"
          variant="tonal"
          onPress={() => options.append({ label: '' })}
        />
      )}
      <SwitchField control={control} name="isMultiChoice" label={t('composer.multiChoice')} />
    </Card>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
})
