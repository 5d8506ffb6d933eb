import { zodResolver } from '@hookform/resolvers/zod'
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { ApiError, NetworkError } from '@/api/errors'
import { navigationRef } from '@/navigation/navigationRef'
import { getCurrentRoute, renderElement } from '@/testing/renderScreen'

import { FormScreen } from './FormScreen'
import { createRequiredTextSchema } from './schemas'
import { TextField } from './TextField'

const schema = z.object({ phone: createRequiredTextSchema(40) })

function PhoneForm({ onSubmit }: { onSubmit: () => unknown }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { phone: '' } })

  return (
    <FormScreen form={form} onSubmit={onSubmit} submitLabel="Save">
      <TextField control={form.control} name="phone" label="Phone" />
    </FormScreen>
  )
}

async function renderFilledForm(onSubmit: () => unknown = jest.fn()) {
  const result = renderElement(<PhoneForm onSubmit={onSubmit} />)
  await userEvent.paste(screen.getByLabelText('Phone'), '555')
  return result
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }))

it('shows a validation error instead of submitting', async () => {
  const onSubmit = jest.fn()
  renderElement(<PhoneForm onSubmit={onSubmit} />)

  await pressSave()

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen()
  expect(onSubmit).not.toHaveBeenCalled()
})

it('submits once for two presses in the same frame', async () => {
  const onSubmit = jest.fn()
  await renderFilledForm(onSubmit)
  const saveButton = screen.getByRole('button', { name: 'Save' })

  await act(async () => {
    fireEvent.press(saveButton)
    fireEvent.press(saveButton)
  })

  expect(onSubmit).toHaveBeenCalledTimes(1)
})

it('marks the field that a server error names', async () => {
  const error = new ApiError(400, { code: 'invalid_phone', message: 'phone is invalid', field: 'phone' })
  await renderFilledForm(() => Promise.reject(error))

  await pressSave()

  expect(await screen.findByText('Enter a phone number with its area code')).toBeOnTheScreen()
  expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen()
})

it('shows a server error whose field is not in the form', async () => {
  const error = new ApiError(400, { code: 'invalid_time_zone', message: 'zone is unknown', field: 'timeZone' })
  await renderFilledForm(() => Promise.reject(error))

  await pressSave()

  expect(await screen.findByText(/time zone/)).toBeOnTheScreen()
})

it('submits the same values again after a failure', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new NetworkError(undefined))
  await renderFilledForm(onSubmit)
  await pressSave()
  await screen.findByText(/Can’t reach Cubby/)

  await pressSave()

  await waitFor(() => expect(onSubmit.mock.calls).toEqual([[{ phone: '555' }], [{ phone: '555' }]]))
})

it('stays open when the user declines to discard changes', async () => {
  const { device } = await renderFilledForm()
  device.confirm.mockResolvedValue(false)

  await act(async () => navigationRef.goBack())

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555')
})

it('closes when the user discards changes', async () => {
  await renderFilledForm()

  await act(async () => navigationRef.goBack())

  expect(getCurrentRoute().name).toBe('Root')
})

it('closes without a confirmation when the submit handler navigates', async () => {
  const { device } = await renderFilledForm(() => navigationRef.goBack())

  await pressSave()

  await waitFor(() => expect(getCurrentRoute().name).toBe('Root'))
  expect(device.confirm).not.toHaveBeenCalled()
})
