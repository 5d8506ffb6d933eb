import { ChoiceIndicator } from './ChoiceIndicator'
import { ListRow, type ListRowProps } from './ListRow'

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  role?: 'radio' | 'checkbox'
  isSelected: boolean
  onPress: () => void
}

/** A row with a radio button or a checkbox. */
export function ChoiceRow({ role = 'radio', isSelected, ...props }: ChoiceRowProps) {
  const indicator = <ChoiceIndicator shape={role} isSelected={isSelected} />

  return <ListRow role={role} aria-checked={isSelected} trailing={indicator} {...props} />
}
