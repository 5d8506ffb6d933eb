import { useTranslation } from 'react-i18next'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Input } from './Input'

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string
  value: string
  onChangeText: (value: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation()

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} />}
      trailing={value !== '' && <IconButton icon="x" label={t('clearSearch')} onPress={() => onChangeText('')} />}
    />
  )
}
