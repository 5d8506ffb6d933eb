import type { TFunction } from 'i18next'

export type ScanParamList = {
  Scan: { groupId: string }
  ScanReview: { groupId: string; scanId: string }
}

export function renderScanRoutes(_t: TFunction) {
  return null
}
