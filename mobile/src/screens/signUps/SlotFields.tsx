import { useController, useFieldArray, useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { TextField } from '@/components/form/TextField'
import { IconButton } from '@/components/IconButton'
import { SectionLabel } from '@/components/SectionLabel'
import { Stepper } from '@/components/Stepper'
import { Text } from '@/components/Text'
import { spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'

import { MAX_CAPACITY, MAX_SLOT_COUNT, type SignUpFormValues } from './signUpValues'

/** The slots of a sign-up, in their entered order. */
export function SlotFields() {
  const { t } = useTranslation(['signUps', 'common'])
  const device = useDeviceServices()
  const { control, getValues } = useFormContext<SignUpFormValues>()
  const { fields, append, remove } = useFieldArray({ control, name: 'slots' })

  async function removeSlot(index: number) {
    const { key, label } = getValues(`slots.${index}`)
    const canRemove =
      key === undefined ||
      (await device.confirm({
        title: t('form.removeClaimedTitle', { label }),
        message: t('form.removeClaimedMessage'),
        confirmLabel: t('common:remove'),
        isDestructive: true,
      }))
    if (canRemove) remove(index)
  }

  return (
    <>
      <SectionLabel>{t('form.slots')}</SectionLabel>
      {fields.map((field, index) => (
        <SlotEditor
          key={field.id}
          index={index}
          onRemove={fields.length > 1 ? () => void removeSlot(index) : undefined}
        />
      ))}
      {fields.length < MAX_SLOT_COUNT && (
        <Button
          label={t('form.addSlot')}
          icon="plus"
          variant="tonal"
          onPress={() => append({ label: '', capacity: 1 })}
        />
      )}
    </>
  )
}

function SlotEditor({ index, onRemove }: { index: number; onRemove?: () => void }) {
  const { t } = useTranslation('signUps')
  const { control } = useFormContext<SignUpFormValues>()
  const { field: capacityField } = useController({ control, name: `slots.${index}.capacity` })
  const number = index + 1

  return (
    <Card>
      <TextField
        control={control}
        name={`slots.${index}.label`}
        label={t('form.slotLabel', { number })}
        placeholder={t('form.slotPlaceholder')}
        enterKeyHint="done"
        trailing={onRemove && <IconButton icon="trash-2" label={t('form.removeSlot', { number })} onPress={onRemove} />}
      />
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('form.capacity')}</Text>
        <Stepper
          label={t('form.capacityOf', { number })}
          value={capacityField.value}
          min={1}
          max={MAX_CAPACITY}
          onChange={capacityField.onChange}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
})
