import { onlineManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import type { Schemas } from '@/api/types'
import { useScanReviewStore } from '@/stores/scanReviewStore'
import { createServerConfigFixture, TEST_GROUP_ID } from '@/testing/accountFixtures'
import { fakeApi } from '@/testing/fakeApi'
import { respondWithGroup } from '@/testing/groupFixtures'
import { getCurrentRoute, renderScreen } from '@/testing/renderScreen'
import { createScanItemFixture } from '@/testing/scanFixtures'

import { ScanScreen } from './ScanScreen'

const readingScan: Schemas['Scan'] = { id: 'scan-1', status: 'reading', items: [] }
const readyScan: Schemas['Scan'] = { ...readingScan, status: 'ready', items: [createScanItemFixture()] }
const photo = { uri: 'file:///flyer.jpg', name: 'flyer.jpg', mimeType: 'image/jpeg', sizeBytes: 1000 }

const waitForRoute = (name: string) => waitFor(() => expect(getCurrentRoute().name).toBe(name), { timeout: 10_000 })

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}

function renderScan(scan = readyScan) {
  respondWithGroup()
  fakeApi.respond('post', '/scans', readingScan)
  fakeApi.respond('get', '/scans/{scanId}', scan)
  return renderScreen('Scan', ScanScreen, { groupId: TEST_GROUP_ID }, { otherRoutes: ['ScanReview', 'EventForm'] })
}

async function scanText() {
  await pressButton(/Paste text/)
  fireEvent.changeText(screen.getByLabelText('Text with dates'), 'Game on March 6')
  await pressButton('Find dates')
}

describe('ScanScreen', () => {
  it('uploads a photo and opens the review with it', async () => {
    const { device } = renderScan()
    device.pickPhotos.mockResolvedValue({ status: 'picked', photos: [photo] })
    device.uploadFile.mockResolvedValue({ status: 201, body: JSON.stringify({ id: 'upload-1', kind: 'photo' }) })

    await pressButton('Take a photo')
    await waitForRoute('ScanReview')

    expect(fakeApi.listRequests('post', '/scans')).toMatchObject([{ body: { uploadId: 'upload-1' } }])
    expect(useScanReviewStore.getState().photo?.id).toBe('upload-1')
  })

  it('polls until the scan is ready', async () => {
    renderScan(readingScan)
    await scanText()
    await waitFor(() => expect(fakeApi.listRequests('get', '/scans/{scanId}')).not.toEqual([]))
    expect(screen.getByText('Reading your text…')).toBeVisible()

    fakeApi.respond('get', '/scans/{scanId}', readyScan)

    await waitForRoute('ScanReview')
  })

  it.each<Schemas['Scan']>([
    { ...readingScan, status: 'ready' },
    { ...readingScan, status: 'failed', failure: { cause: 'unreadable' } },
  ])('opens an empty form after a $status scan with no dates', async (scan) => {
    renderScan(scan)

    await scanText()
    await waitForRoute('EventForm')

    expect(getCurrentRoute().params).toEqual({ groupId: TEST_GROUP_ID, isAfterEmptyScan: true })
  })

  it('names the limit that the source exceeds', async () => {
    renderScan({ ...readingScan, status: 'failed', failure: { cause: 'row_limit', limit: 10_000 } })

    await scanText()

    expect(await screen.findByText(/up to 10,000 rows/)).toBeVisible()
  })

  it('refuses an oversized file without uploading it', async () => {
    const { device } = renderScan()
    device.pickDocuments.mockResolvedValue([{ ...photo, mimeType: 'text/csv', sizeBytes: 6_000_000 }])

    await pressButton(/Choose a file/)

    expect(await screen.findByText('Schedule files can be up to 5 MB.')).toBeVisible()
    expect(device.uploadFile).not.toHaveBeenCalled()
  })

  it('sends the source again after a lost connection', async () => {
    renderScan()
    fakeApi.dropConnection('post', '/scans')
    await scanText()
    await screen.findByText(/^Can’t reach Cubby/)
    fakeApi.respond('post', '/scans', readingScan)

    await pressButton('Try again')

    await waitForRoute('ScanReview')
  })

  it('keeps the pasted text after a stopped scan', async () => {
    renderScan(readingScan)
    await scanText()

    await pressButton('Stop')
    await pressButton(/Paste text/)

    expect(screen.getByLabelText('Text with dates')).toHaveDisplayValue('Game on March 6')
  })

  it('offers the library and Settings when the camera is denied', async () => {
    const { device } = renderScan()
    device.pickPhotos.mockResolvedValue({ status: 'denied' })

    await pressButton('Take a photo')
    await pressButton('Open Settings')

    expect(device.openSettings).toHaveBeenCalled()
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeEnabled()
  })

  it('offers no photo source when the server reads no photos', async () => {
    fakeApi.respond('get', '/config', createServerConfigFixture({ isPhotoScanEnabled: false }))
    renderScan()

    await screen.findByText(/^Reading photos isn’t available/)

    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull()
  })

  it('says that it needs a connection when offline', async () => {
    renderScan()
    const cameraButton = await screen.findByRole('button', { name: 'Take a photo' })

    act(() => onlineManager.setOnline(false))

    expect(screen.getByText('Scanning needs a connection.')).toBeVisible()
    expect(cameraButton).toBeDisabled()
  })
})
