import { useTranslation } from 'react-i18next'

import { usePreferencesStore, type LanguagePreference } from '@/stores/preferencesStore'

import { ChoiceSettingRow } from './ChoiceSettingRow'

const preferences: LanguagePreference[] = ['device', 'en', 'es']

export function LanguageRow() {
  const { t } = useTranslation('profile')
  const preference = usePreferencesStore((state) => state.language)

  return (
    <ChoiceSettingRow
      icon="globe"
      tone="tournament"
      title={t('language.title')}
      options={preferences.map((value) => ({ value, label: t(`language.${value}`) }))}
      value={preference}
      onChange={(language) => usePreferencesStore.setState({ language })}
    />
  )
}
