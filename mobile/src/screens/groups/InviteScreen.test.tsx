import { screen, userEvent } from '@testing-library/react-native'

import { createGroupFixture, TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { respondWithGroup } from '@/testing/groupFixtures'
import { renderScreen } from '@/testing/renderScreen'

import { InviteScreen } from './InviteScreen'

const createInviteFields = (inviteCode: string) => ({
  inviteCode,
  inviteUrl: `https://cubby.example/join/${inviteCode}`,
})

const renderInvite = () => renderScreen('Invite', InviteScreen, { groupId: TEST_GROUP_ID })

it('shares the link with the name of the group', async () => {
  respondWithGroup(createInviteFields('ABCDE23456'))
  const { device } = renderInvite()

  await userEvent.press(await screen.findByRole('button', { name: 'Share invite link' }))

  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining('U10 Hornets on Cubby: https://cubby.example/join/ABCDE23456')
  )
})

it('shows the new code after a reset', async () => {
  respondWithGroup(createInviteFields('ABCDE23456'))
  renderInvite()
  const resetButton = await screen.findByRole('button', { name: 'Reset invite' })
  respondWithGroup(createInviteFields('FGHJK78923'))
  fakeApi.respond('post', '/groups/{groupId}/invite-code', createGroupFixture(createInviteFields('FGHJK78923')))

  await userEvent.press(resetButton)

  expect(await screen.findByText('FGHJK 78923')).toBeOnTheScreen()
})

it('refers a member to the admins', async () => {
  respondWithGroup({ role: 'member' })

  renderInvite()

  expect(await screen.findByText('Ask an organizer for the invite')).toBeOnTheScreen()
})
