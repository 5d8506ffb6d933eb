import { act, screen, userEvent, waitFor } from '@testing-library/react-native'

import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { createHouseholdFixture, respondWithGroup } from '@/testing/groupFixtures'
import { renderScreen } from '@/testing/renderScreen'

import { EditHouseholdScreen } from './EditHouseholdScreen'

async function renderForm({ isHouseholdComplete = true } = {}) {
  respondWithGroup({ isHouseholdComplete })
  fakeApi.respond('get', '/groups/{groupId}/household', createHouseholdFixture())
  const { queryClient } = renderScreen('EditHousehold', EditHouseholdScreen, { groupId: TEST_GROUP_ID })
  await screen.findByLabelText('Family name')

  async function receiveOtherAdultChange() {
    const adults = [{ id: 'user-3', displayName: 'Andrés Ruiz' }]
    fakeApi.respond(
      'get',
      '/groups/{groupId}/household',
      createHouseholdFixture({ name: 'García-Ruiz family', adults })
    )
    await act(() => queryClient.invalidateQueries())
    await screen.findByText('Andrés Ruiz')
  }
  return { receiveOtherAdultChange }
}

it("follows the other adult's change until the user edits", async () => {
  const { receiveOtherAdultChange } = await renderForm()

  await receiveOtherAdultChange()

  await waitFor(() => expect(screen.getByLabelText('Family name')).toHaveDisplayValue('García-Ruiz family'))
})

it("keeps typed text when the other adult's change arrives", async () => {
  const { receiveOtherAdultChange } = await renderForm()
  await userEvent.paste(screen.getByLabelText('Family name'), 'The Garcías')

  await receiveOtherAdultChange()

  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('The Garcías')
})

it("prefills a creator's household from the previous group", async () => {
  fakeApi.respond('get', '/me/household-suggestion', { name: 'Nair family', children: [{ name: 'Anaya' }] })

  await renderForm({ isHouseholdComplete: false })

  await waitFor(() => expect(screen.getByLabelText('First name of child 1')).toHaveDisplayValue('Anaya'))
})
