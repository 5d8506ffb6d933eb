import { screen, userEvent } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { fakeApi } from '@/testing/fakeApi'
import { createHouseholdFixture, respondWithGroup } from '@/testing/groupFixtures'
import { renderElement } from '@/testing/renderScreen'

import { DirectoryScreen } from './DirectoryScreen'

const nairHousehold = createHouseholdFixture({
  id: 'household-3',
  name: 'Nair family',
  adults: [{ id: 'user-3', displayName: 'Priya Nair' }],
  children: [{ id: 'child-2', name: 'Anaya' }],
})

async function renderDirectory(...households: Schemas['Household'][]) {
  respondWithGroup()
  fakeApi.respond('get', '/groups/{groupId}/households', { items: households })
  const result = renderElement(<DirectoryScreen />)
  await screen.findByText('García family')
  return result
}

it.each([
  { action: 'Message', expected: 'sms:+14155550132' },
  { action: 'Call', expected: 'tel:+14155550132' },
  { action: 'Email', expected: 'mailto:lucia%3Fcc%3Dx@example.com' },
])('opens $expected on $action', async ({ action, expected }) => {
  const { device } = await renderDirectory(
    createHouseholdFixture({ phone: '+14155550132', email: 'lucia?cc=x@example.com' })
  )

  await userEvent.press(screen.getByRole('button', { name: `${action} García family` }))

  expect(device.openUrl).toHaveBeenCalledWith(expected)
})

it('offers only Email for a household that shares no phone', async () => {
  await renderDirectory(createHouseholdFixture({ email: 'lucia@example.com', shareEmail: true }))

  expect(screen.getByRole('button', { name: /^Email/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^(Call|Message)/ })).toBeNull()
})

it('copies an email on a long press, without its line break hints', async () => {
  const { device } = await renderDirectory(createHouseholdFixture({ email: 'lucia@example.com' }))

  await userEvent.longPress(screen.getByText(/@example\.com/))

  expect(device.copyText).toHaveBeenCalledWith('lucia@example.com')
})

it("hides the unshared phone of the user's own household", async () => {
  await renderDirectory(createHouseholdFixture({ id: 'household-1', phone: '+14155550132', sharePhone: false }))

  expect(screen.queryByText(/555-0132/)).toBeNull()
})

it.each(['GARCIA', 'lucia', 'mat', 'mateo garcía '])('finds one household for "%s"', async (search) => {
  await renderDirectory(createHouseholdFixture(), nairHousehold)

  await userEvent.paste(screen.getByLabelText('Search families or children'), search)

  expect(screen.getByText('García family')).toBeOnTheScreen()
  expect(screen.queryByText('Nair family')).toBeNull()
})

it('says when no household matches', async () => {
  await renderDirectory(createHouseholdFixture())

  await userEvent.paste(screen.getByLabelText('Search families or children'), 'Okafor')

  expect(screen.getByText('No families match “Okafor”')).toBeOnTheScreen()
})
