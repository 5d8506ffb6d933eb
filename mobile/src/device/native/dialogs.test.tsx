import { act, screen, userEvent } from '@testing-library/react-native'
import { ActionSheetIOS, Alert, Platform } from 'react-native'

import { renderElement } from '@/testing/renderScreen'

import { ActionSheetHost } from './ActionSheetHost'
import { confirm, showActionSheet } from './dialogs'

const options = { title: 'Delete?', confirmLabel: 'Delete', isDestructive: true }

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation answered with %s to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons?.find(({ text }) => text === label)?.onPress?.())

  expect(await confirm(options)).toBe(expected)
})

it('resolves a dismissed confirmation to false', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, alertOptions) => alertOptions?.onDismiss?.())

  expect(await confirm(options)).toBe(false)
})

it("runs only the chosen action of the platform's action sheet", async () => {
  const actions = [
    { label: 'Edit', onPress: jest.fn() },
    { label: 'Delete', isDestructive: true, onPress: jest.fn() },
  ]
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((sheet, select) => select(sheet.options.indexOf('Delete')))
  renderElement(<ActionSheetHost />)

  act(() => showActionSheet({ actions }))
  if (Platform.OS === 'android') await userEvent.press(screen.getByRole('button', { name: 'Delete' }))

  expect(actions.map(({ onPress }) => onPress.mock.calls.length)).toEqual([0, 1])
})
