import { screen, userEvent } from '@testing-library/react-native'

import { createGroupFixture } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderElement } from '@/testing/renderScreen'

import { GroupHeader } from './GroupHeader'

beforeEach(() => {
  fakeApi.respond('get', '/groups', {
    items: [
      createGroupFixture(),
      createGroupFixture({ id: 'group-2', name: 'Room 12', unreadCount: 3 }),
      createGroupFixture({ id: 'group-3', name: 'Pack 41', status: 'pending' }),
    ],
  })
})

it('switches the group with one press', async () => {
  renderElement(<GroupHeader />)

  await userEvent.press(await screen.findByRole('radio', { name: /Room 12/ }))

  expect(screen.getByRole('radio', { name: 'Room 12' })).toBeChecked()
})

it('announces the unread messages of another group', async () => {
  renderElement(<GroupHeader />)

  expect(await screen.findByRole('radio', { name: 'Room 12, unread messages' })).toBeOnTheScreen()
})

it('omits a group that has not approved the user', async () => {
  renderElement(<GroupHeader />)

  await screen.findByRole('radio', { name: 'U10 Hornets' })

  expect(screen.queryByRole('radio', { name: 'Pack 41' })).toBeNull()
})
