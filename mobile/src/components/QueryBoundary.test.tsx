import { screen, userEvent } from '@testing-library/react-native'

import { ApiError, NetworkError } from '@/api/errors'
import { renderElement } from '@/testing/renderScreen'

import { QueryBoundary } from './QueryBoundary'
import { Text } from './Text'

function renderBoundary({ data, error = null }: { data?: string; error?: Error | null }) {
  const refetch = jest.fn()
  renderElement(
    <QueryBoundary query={{ data, error, refetch }} notFoundTitle="This event is no longer available">
      {(title) => <Text>{title}</Text>}
    </QueryBoundary>
  )
  return { refetch }
}

it('shows a skeleton during the first load', () => {
  renderBoundary({})

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

it('refetches a failed first load on "Try again"', async () => {
  const { refetch } = renderBoundary({ error: new NetworkError(undefined) })

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(refetch).toHaveBeenCalledTimes(1)
})

it('keeps cached data when a refetch fails', () => {
  renderBoundary({ data: 'Practice', error: new NetworkError(undefined) })

  expect(screen.getByText('Practice')).toBeOnTheScreen()
})

it('replaces cached data when the target is deleted', () => {
  renderBoundary({ data: 'Practice', error: new ApiError(404, { code: 'not_found', message: 'event not found' }) })

  expect(screen.getByText('This event is no longer available')).toBeOnTheScreen()
  expect(screen.queryByText('Practice')).toBeNull()
})
