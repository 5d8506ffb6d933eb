import { screen } from '@testing-library/react-native'

import { renderElement } from '@/testing/renderScreen'
import { setFontScale } from '@/testing/setFontScale'

import { IconTile } from './IconTile'
import { ListRow } from './ListRow'

describe('ListRow', () => {
  it.each([
    { fontScale: 1, expectedCount: 1 },
    { fontScale: 2, expectedCount: 0 },
  ])('has $expectedCount icon tiles at font scale $fontScale', ({ fontScale, expectedCount }) => {
    setFontScale(fontScale)

    renderElement(<ListRow icon="bell" title="Reminders" />)

    expect(screen.UNSAFE_queryAllByType(IconTile)).toHaveLength(expectedCount)
  })

  it('keeps its value in large text', () => {
    setFontScale(2)

    renderElement(<ListRow title="Reminders" value="1 hour" onPress={jest.fn()} />)

    expect(screen.getByRole('button', { name: /1 hour/ })).toBeOnTheScreen()
  })
})
