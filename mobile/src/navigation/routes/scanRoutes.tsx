import { ScanScreen } from '@/screens/scan/ScanScreen'
import { PhotoHeaderButton } from '@/screens/scanReview/photoButtons'
import { ScanItemScreen } from '@/screens/scanReview/ScanItemScreen'
import { ScanReviewScreen } from '@/screens/scanReview/ScanReviewScreen'

import { formScreenOptions } from '../formScreenOptions'
import { Stack } from '../Stack'
import type { RoutesTranslate } from '../types'

export type ScanParamList = {
  Scan: { groupId: string }
  /** Shows the items of the scan review store. */
  ScanReview: { groupId: string }
  ScanItem: { groupId: string; itemId: string }
}

export function renderScanRoutes(t: RoutesTranslate) {
  return (
    <Stack.Group screenOptions={formScreenOptions}>
      <Stack.Screen name="Scan" component={ScanScreen} options={{ title: t('scan:title') }} />
      <Stack.Screen
        name="ScanReview"
        component={ScanReviewScreen}
        options={{ title: t('scan:review.title'), headerRight: () => <PhotoHeaderButton /> }}
      />
      <Stack.Screen name="ScanItem" component={ScanItemScreen} options={{ title: t('scan:item.title') }} />
    </Stack.Group>
  )
}
