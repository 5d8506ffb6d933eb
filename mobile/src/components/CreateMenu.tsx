import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FloatingButton } from './FloatingButton'
import { ListRow } from './ListRow'
import { Sheet } from './Sheet'

interface CreateMenuProps {
  groupId: string
  /** The initial date ("2027-03-06") of a new event or sign-up. */
  date?: string
}

/** The floating "+" button and its menu. */
export function CreateMenu({ groupId, date }: CreateMenuProps) {
  const { t } = useTranslation('events')
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)

  const actions = [
    { name: 'post', icon: 'edit-3', tone: 'practice', open: () => navigation.navigate('PostComposer', { groupId }) },
    {
      name: 'event',
      icon: 'calendar',
      tone: 'primary',
      open: () => navigation.navigate('EventForm', { groupId, date }),
    },
    {
      name: 'signUp',
      icon: 'clipboard',
      tone: 'warning',
      open: () => navigation.navigate('SignUpForm', { groupId, date }),
    },
    { name: 'scan', icon: 'camera', tone: 'tournament', open: () => navigation.navigate('Scan', { groupId }) },
  ] as const

  return (
    <>
      <FloatingButton label={t('createMenu.open')} onPress={() => setIsOpen(true)} />
      <Sheet title={t('createMenu.title')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {actions.map(({ name, icon, tone, open }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`createMenu.${name}`)}
            subtitle={t(`createMenu.${name}Hint`)}
            onPress={() => {
              setIsOpen(false)
              open()
            }}
          />
        ))}
      </Sheet>
    </>
  )
}
