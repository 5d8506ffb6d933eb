import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { HeaderButton } from '@/components/HeaderButton'

/** Shows "Edit" in the screen's header while `canEdit`. */
export function useEditButton(canEdit: boolean, onEdit: () => void): void {
  const { t } = useTranslation()
  const navigation = useNavigation()

  useLayoutEffect(() => {
    if (!canEdit) return
    navigation.setOptions({ headerRight: () => <HeaderButton label={t('edit')} onPress={onEdit} /> })
    return () => navigation.setOptions({ headerRight: undefined })
  }, [canEdit, navigation, onEdit, t])
}
