import { fireEvent, screen } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'
import { createSignUpFixture, setCurrentTime } from '@/testing/scheduleFixtures'

import { SignUpFormScreen } from './SignUpFormScreen'

const PREVIEW_PATH = '/signup-series/{seriesId}/preview'

function respondWithPreview(action: Schemas['OccurrenceAction'], deletedClaimCount = 0) {
  const changedCount = action === 'unchanged' ? 0 : 1
  const items = [{ occurrenceDate: '2027-03-13', action }]
  fakeApi.respond('post', PREVIEW_PATH, { items, changedCount, deletedClaimCount })
}

/** Opens "All upcoming dates" of a Saturday series that has one spot, and waits for its first preview. */
async function renderSeriesForm() {
  fakeApi.respond('get', '/signups/{signUpId}', createSignUpFixture({ seriesId: 'series-1', canEdit: true }))
  fakeApi.respond('get', '/signup-series/{seriesId}', {
    id: 'series-1',
    title: 'Game day snacks',
    repeat: { weekdays: [6], until: '2027-03-13' },
    isLinked: false,
    slots: [{ key: 'key-1', label: 'Orange slices', capacity: 1 }],
    version: 1,
  })
  respondWithPreview('unchanged')
  renderScreen('SignUpForm', SignUpFormScreen, { groupId: TEST_GROUP_ID, signUpId: 'sign-up-1' })
  fireEvent.press(await screen.findByRole('radio', { name: 'All upcoming dates' }))
  await screen.findByText('Upcoming dates')
}

describe('SignUpFormScreen', () => {
  beforeEach(() => setCurrentTime())

  it('previews the previous and new spots of each date', async () => {
    await renderSeriesForm()
    respondWithPreview('changed')

    fireEvent.press(screen.getByRole('button', { name: 'Increase spots for item 1' }))

    expect(await screen.findByLabelText('from 1 spot to 2 spots')).toBeOnTheScreen()
  })

  it('requests the preview of an edited rule', async () => {
    await renderSeriesForm()
    respondWithPreview('added')

    fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }))
    await screen.findByText('New date')

    expect(fakeApi.listRequests('post', PREVIEW_PATH).at(-1)?.body).toEqual({
      repeat: { weekdays: [0, 6], until: '2027-03-13' },
      version: 1,
    })
  })

  it('says how many claims a save would delete', async () => {
    await renderSeriesForm()
    respondWithPreview('removed', 2)

    fireEvent.press(screen.getByRole('checkbox', { name: 'Sunday' }))
    fireEvent.press(screen.getByRole('checkbox', { name: 'Saturday' }))

    expect(await screen.findByText(/^2 claimed spots will be removed/)).toBeOnTheScreen()
  })
})
