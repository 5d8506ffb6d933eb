import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useTranslation } from 'react-i18next'

import { HeaderButton } from '@/components/HeaderButton'

/** The options of a screen that edits something: "Cancel" replaces its back button. */
export const formScreenOptions: NativeStackNavigationOptions = { headerLeft: () => <CancelButton /> }

function CancelButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return <HeaderButton label={t('cancel')} onPress={() => navigation.goBack()} />
}
