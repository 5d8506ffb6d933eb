import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { radii } from '@/constants/layout'
import { createStyles } from '@/hooks/useTheme'

import { IconButton } from './IconButton'
import { Text } from './Text'

interface StepperProps {
  /** Names the quantity in the accessible names of both buttons. */
  label: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const { t } = useTranslation()
  const styles = useStyles()

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('decrease', { label })}
        color="primary"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="cardTitle" aria-live="polite" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('increase', { label })}
        color="primary"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  value: { minWidth: 24 },
}))
