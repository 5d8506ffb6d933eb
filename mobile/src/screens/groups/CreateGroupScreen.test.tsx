import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { createGroupFixture } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { chooseSheetAction, type FakeDeviceServices } from '@/testing/fakeDeviceServices'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { CreateGroupScreen } from './CreateGroupScreen'

async function renderNamedGroup() {
  const result = renderScreen('CreateGroup', CreateGroupScreen, undefined, { otherRoutes: ['Tabs'] })
  await userEvent.paste(screen.getByLabelText('Group name'), 'U10 Hornets')
  return result
}

async function choosePhotoSource(device: FakeDeviceServices, label: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }))
  await act(async () => chooseSheetAction(device, label))
}

async function createGroup() {
  fakeApi.respond('post', '/groups', createGroupFixture())
  await userEvent.press(screen.getByRole('button', { name: 'Create group' }))
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'))
}

it('retries a lost request with the same group id', async () => {
  fakeApi.dropConnection('post', '/groups')
  await renderNamedGroup()
  await userEvent.press(screen.getByRole('button', { name: 'Create group' }))
  await screen.findByText(/Can’t reach Cubby/)

  await createGroup()

  const [firstRequest, secondRequest] = fakeApi.listRequests('post', '/groups')
  expect(firstRequest?.body).toHaveProperty('id')
  expect(secondRequest?.body).toEqual(firstRequest?.body)
})

it('uploads the picked photo and sends its id', async () => {
  const { device } = await renderNamedGroup()
  const photo = { uri: 'file:///team.jpg', name: 'team.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 }
  device.pickPhotos.mockResolvedValue({ status: 'picked', photos: [photo] })
  device.uploadFile.mockResolvedValue({ status: 201, body: JSON.stringify({ id: 'upload-1' }) })
  await choosePhotoSource(device, 'Choose from library')

  await createGroup()

  expect(fakeApi.listRequests('post', '/groups')[0]?.body).toMatchObject({ photoUploadId: 'upload-1' })
})

it('offers Settings when the camera permission is denied', async () => {
  const { device } = await renderNamedGroup()
  device.pickPhotos.mockResolvedValue({ status: 'denied' })

  await choosePhotoSource(device, 'Take a photo')

  expect(device.openSettings).toHaveBeenCalledTimes(1)
})
