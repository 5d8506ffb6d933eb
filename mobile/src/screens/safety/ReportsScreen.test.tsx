import { screen, userEvent } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { renderScreen } from '@/testing/renderScreen'

import { ReportsScreen } from './ReportsScreen'

const RESOLUTION_PATH = '/reports/{reportId}/resolution'

async function renderReport(targetType: Schemas['ReportTargetType']) {
  const report: Schemas['Report'] = {
    id: 'report-1',
    targetType,
    targetId: 'target-1',
    reportedUser: { id: 'user-2', displayName: 'Lucía García' },
    excerpt: 'Cheap watches',
    reason: 'spam',
    note: '',
    createdAt: '2027-03-01T15:00:00Z',
  }
  fakeApi.respond('get', '/groups/{groupId}/reports', { items: [report] })
  fakeApi.respond('put', RESOLUTION_PATH, undefined)
  renderScreen('Reports', ReportsScreen, { groupId: TEST_GROUP_ID })
  await screen.findByText('Lucía García')
}

it.each([
  ['Dismiss', 'dismissed', 'Report dismissed'],
  ['Remove content', 'contentRemoved', 'Removed for everyone'],
])('resolves a report with %s', async (name, resolution, expectedText) => {
  await renderReport('message')

  await userEvent.press(screen.getByRole('button', { name }))

  await screen.findByText(expectedText)
  expect(fakeApi.listRequests('put', RESOLUTION_PATH)).toMatchObject([{ body: { resolution } }])
})

it('does not offer to remove content for a reported member', async () => {
  await renderReport('member')

  expect(screen.queryByRole('button', { name: 'Remove content' })).toBeNull()
})
