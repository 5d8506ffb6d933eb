import { screen, userEvent, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { createGroupFixture } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { createInviteFixture, respondWithGroup } from '@/testing/groupFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'

import { JoinConfirmScreen } from './JoinConfirmScreen'

function renderJoinConfirm() {
  renderScreen('JoinConfirm', JoinConfirmScreen, { code: 'ABCDE23456' }, { otherRoutes: ['Tabs', 'PendingApproval'] })
}

function respondWithInvite(overrides?: Partial<Schemas['Invite']>) {
  fakeApi.respond('get', '/invites/{code}', createInviteFixture(overrides))
}

async function submitAndWaitForRoute(label: string, routeName: string) {
  await userEvent.press(await screen.findByRole('button', { name: label }))
  await waitFor(() => expect(getCurrentRoute().name).toBe(routeName))
}

const getAcceptanceBody = () => fakeApi.listRequests('post', '/invites/{code}/accept')[0]?.body

beforeEach(() => {
  respondWithInvite()
  fakeApi.respond('get', '/me/household-suggestion', { name: 'Nair family', children: [{ name: 'Anaya' }] })
  fakeApi.respond('post', '/invites/{code}/accept', createGroupFixture())
})

it('joins with the household of the previous group', async () => {
  renderJoinConfirm()

  await submitAndWaitForRoute('Join group', 'Tabs')

  expect(getAcceptanceBody()).toMatchObject({ household: { name: 'Nair family', children: [{ name: 'Anaya' }] } })
})

it('joins as a second adult without a household', async () => {
  respondWithInvite({ householdName: 'García family' })
  renderJoinConfirm()

  await submitAndWaitForRoute('Join group', 'Tabs')

  expect(getAcceptanceBody()).toEqual({})
})

it('opens the waiting screen when the group requires approval', async () => {
  respondWithInvite({ requiresApproval: true })
  fakeApi.respond('post', '/invites/{code}/accept', createGroupFixture({ status: 'pending' }))
  renderJoinConfirm()

  await userEvent.press(await screen.findByRole('button', { name: 'Ask to join' }))

  await waitFor(() => expect(getCurrentRoute().name).toBe('PendingApproval'))
})

it('opens Home for an existing member', async () => {
  respondWithInvite({ membershipStatus: 'active' })
  respondWithGroup()

  renderJoinConfirm()

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'))
})

it('marks the household field that the server rejects', async () => {
  fakeApi.fail('post', '/invites/{code}/accept', 400, 'invalid_phone', 'household.phone')
  renderJoinConfirm()

  await userEvent.press(await screen.findByRole('button', { name: 'Join group' }))

  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen()
})

it('explains an invite that has been reset', async () => {
  fakeApi.fail('get', '/invites/{code}', 404, 'invalid_invite')

  renderJoinConfirm()

  expect(await screen.findByText('This invite no longer works')).toBeOnTheScreen()
})
