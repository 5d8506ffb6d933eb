import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { TEST_GROUP_ID, TEST_USER_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { chooseSheetAction, type FakeDeviceServices } from '@/testing/fakeDeviceServices'
import { createMemberFixture, respondWithGroup } from '@/testing/groupFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { MembersScreen } from './MembersScreen'

const MEMBER_PATH = '/groups/{groupId}/members/{userId}'
const ROLE_PATH = '/groups/{groupId}/members/{userId}/role'

async function renderMembers(group: Partial<Schemas['Group']>, otherMembers = [createMemberFixture()]) {
  const ownMember = createMemberFixture({ user: { id: TEST_USER_ID, displayName: 'Dana Whitfield' }, role: group.role })
  respondWithGroup(group)
  fakeApi.respond('get', '/groups/{groupId}/members', { items: [ownMember, ...otherMembers] })
  const result = renderScreen('Members', MembersScreen, { groupId: TEST_GROUP_ID }, { otherRoutes: ['GroupPicker'] })
  await screen.findByText('Dana Whitfield (you)')
  return result
}

async function chooseMemberAction(device: FakeDeviceServices, label: string) {
  await userEvent.press(screen.getByRole('button', { name: 'Options for Lucía García' }))
  await act(async () => chooseSheetAction(device, label))
}

const waitForGroupPicker = () => waitFor(() => expect(getCurrentRoute().name).toBe('GroupPicker'))

beforeEach(() => {
  fakeApi.respond('delete', MEMBER_PATH, undefined)
  fakeApi.respond('put', ROLE_PATH, undefined)
})

it('promotes a member', async () => {
  const { device } = await renderMembers({ role: 'admin' })

  await chooseMemberAction(device, 'Make organizer')

  await waitFor(() =>
    expect(fakeApi.listRequests('put', ROLE_PATH)).toMatchObject([
      { path: '/groups/group-1/members/user-2/role', body: { role: 'admin' } },
    ])
  )
})

it('removes nobody when the confirmation is cancelled', async () => {
  const { device } = await renderMembers({ role: 'admin' })
  device.confirm.mockResolvedValue(false)

  await chooseMemberAction(device, 'Remove from group')

  expect(fakeApi.listRequests('delete', MEMBER_PATH)).toEqual([])
})

it('shows the reason for a refused removal', async () => {
  fakeApi.fail('delete', MEMBER_PATH, 403, 'forbidden')
  const { device } = await renderMembers({ role: 'admin' })

  await chooseMemberAction(device, 'Remove from group')

  await waitFor(() => expect(device.showAlert).toHaveBeenCalledWith({ title: expect.stringContaining('permission') }))
})

it('lets a member leave directly', async () => {
  await renderMembers({ role: 'member' })

  await userEvent.press(screen.getByRole('button', { name: 'Leave group' }))

  await waitForGroupPicker()
  expect(fakeApi.listRequests('delete', MEMBER_PATH)).toMatchObject([{ path: '/groups/group-1/members/user-1' }])
})

it('has the last admin promote a member before leaving', async () => {
  await renderMembers({ role: 'admin', adminCount: 1 })

  await userEvent.press(screen.getByRole('button', { name: 'Leave group' }))
  await userEvent.press(await screen.findByRole('radio', { name: /Lucía García/ }))
  await userEvent.press(screen.getByRole('button', { name: 'Make organizer and continue' }))

  await waitForGroupPicker()
  expect(fakeApi.listRequests('put', ROLE_PATH)).toHaveLength(1)
})

it('lets the sole member delete the group', async () => {
  fakeApi.respond('delete', '/groups/{groupId}', undefined)
  await renderMembers({ role: 'admin', memberCount: 1 }, [])

  await userEvent.press(screen.getByRole('button', { name: 'Delete group' }))

  await waitForGroupPicker()
  expect(fakeApi.listRequests('delete', '/groups/{groupId}')).toHaveLength(1)
})

it('scrolls the explanation of a promotion with its list of members', async () => {
  await renderMembers({ role: 'admin', adminCount: 1, memberCount: 2 })

  await userEvent.press(screen.getByRole('button', { name: 'Leave group' }))

  const list = screen.getAllByLabelText('Choose a new organizer').find(({ props }) => props.role === 'radiogroup')
  expect(list).toContainElement(screen.getByText(/You’re the only organizer/))
})
