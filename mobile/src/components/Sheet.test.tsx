import { act } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/navigationRef'
import { renderElement } from '@/testing/renderScreen'

import { Sheet } from './Sheet'
import { Text } from './Text'

it('closes when another screen opens above its own', () => {
  const onClose = jest.fn()
  renderElement(
    <Sheet title="Create" isVisible onClose={onClose}>
      <Text>Post</Text>
    </Sheet>,
    { otherRoutes: ['Help'] }
  )

  act(() => navigationRef.navigate('Help'))

  expect(onClose).toHaveBeenCalledTimes(1)
})
