import SystemDateTimePicker from '@react-native-community/datetimepicker'
import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { renderElement } from '@/testing/renderScreen'

import { NativeDateTimePicker } from './NativeDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => () => null)

it('confirms the picked date once', async () => {
  const pickedDate = new Date('2027-03-06T09:00:00-05:00')
  const onConfirm = jest.fn()
  renderElement(
    <NativeDateTimePicker mode="date" title="Date" value={new Date()} onConfirm={onConfirm} onCancel={jest.fn()} />
  )

  fireEvent(screen.UNSAFE_getByType(SystemDateTimePicker), 'valueChange', {}, pickedDate)
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }))

  expect(onConfirm.mock.calls).toEqual([[pickedDate]])
})
