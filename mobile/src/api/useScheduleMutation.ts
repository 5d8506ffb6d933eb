import { useMutation, useQueryClient } from '@tanstack/react-query'

import { invalidateSchedule } from './scheduleCache'

/** A write to events, sign-ups or a series. It can change any number of dates, so it invalidates the schedule. */
export function useScheduleMutation<Input, Output>(mutationFn: (input: Input) => Promise<Output>) {
  const queryClient = useQueryClient()

  return useMutation({ mutationFn, onSuccess: () => void invalidateSchedule(queryClient) })
}
