import { render, screen, userEvent } from '@testing-library/react-native'

import { SwitchRow } from './SwitchRow'

it('toggles when its label is pressed', async () => {
  const onValueChange = jest.fn()
  render(<SwitchRow title="All day" value={false} onValueChange={onValueChange} />)

  await userEvent.press(screen.getByText('All day'))

  expect(onValueChange.mock.calls).toEqual([[true]])
})

it('ignores a press on its label while disabled', async () => {
  const onValueChange = jest.fn()
  render(<SwitchRow title="All day" value={false} isDisabled onValueChange={onValueChange} />)

  await userEvent.press(screen.getByText('All day'))

  expect(onValueChange).not.toHaveBeenCalled()
})
