import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button } from './Button'

const PAGE_SIZE = 60

interface ExpandableRowsProps<Item> {
  items: Item[]
  initialCount: number
  /** Returns a row that has a key. */
  renderRow: (item: Item, index: number) => ReactElement
}

/** The first rows of a list inside a scrolling view, and a button that reveals more. */
export function ExpandableRows<Item>({ items, initialCount, renderRow }: ExpandableRowsProps<Item>) {
  const { t } = useTranslation('events')
  const [visibleCount, setVisibleCount] = useState(initialCount)
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount)

  return (
    <View>
      {items.slice(0, visibleCount).map(renderRow)}
      {nextCount > 0 && (
        <Button
          label={t('showMore', { remaining: nextCount })}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          style={styles.button}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({ button: { justifyContent: 'flex-start', paddingHorizontal: 0 } })
