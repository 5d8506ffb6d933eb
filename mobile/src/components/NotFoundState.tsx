import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { ScrollScreen } from './Screen'

/** The screen of a target that is deleted or no longer visible to the user. */
export function NotFoundState({ title }: { title: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <ScrollScreen>
      <EmptyState illustration="search" title={title} message={t('notFoundMessage')}>
        {navigation.canGoBack() && <Button label={t('goBack')} variant="tonal" onPress={() => navigation.goBack()} />}
      </EmptyState>
    </ScrollScreen>
  )
}
