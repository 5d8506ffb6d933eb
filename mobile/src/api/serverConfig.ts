import { useQuery } from '@tanstack/react-query'

import { api, unwrapResponse } from './client'
import { queryKeys } from './queryKeys'

/** The optional features and support contacts of the server. Needs no session. */
export function useServerConfig() {
  return useQuery({ queryKey: queryKeys.serverConfig(), queryFn: () => unwrapResponse(api.GET('/config')) })
}
