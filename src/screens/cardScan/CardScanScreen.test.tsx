import { act, screen, waitFor } from '@testing-library/react-native'
import { describe, expect, it } from 'vitest'

import { buildRecap } from '@test/builders'
import { captureCard, MEI, openCards } from '@test/cardHelpers'
import type { FakeDevice } from '@test/fakes'
import { pressControl, typeText } from '@test/screenHelpers'

function listImagePaths(device: FakeDevice) {
  return [...device.disk.files.keys()].filter((path) => path.endsWith('.jpg'))
}

async function retakePhoto(option?: RegExp) {
  await pressControl('Retake')
  if (option) await pressControl(option)
  await pressControl('Capture')
  await screen.findByRole('heading', { name: 'Review card' })
}

describe('scanning', () => {
  it('creates the card as soon as the photo is cropped', async () => {
    const { loadCards } = await openCards()

    await captureCard()

    expect(await loadCards()).toMatchObject([{ status: 'queued' }])
  })

  it('takes the photo with the flash once it is switched on', async () => {
    const { device } = await openCards()
    await pressControl('Scan card')

    await pressControl('Flash', 'switch')
    await pressControl('Capture')

    await screen.findByRole('heading', { name: 'Review card' })
    expect(device.camera.captures).toEqual([{ isFlashOn: true }])
  })

  it('leaves nothing behind when the crop is cancelled', async () => {
    const { device, loadCards } = await openCards()
    device.photos.cropOutcome = 'cancelled'

    await pressControl('Library')

    await screen.findByRole('button', { name: 'Library', disabled: false })
    expect(await loadCards()).toEqual([])
  })

  it('leaves nothing behind when the first review is discarded', async () => {
    const { device, loadCards } = await openCards()
    await captureCard()

    await pressControl('Back')
    await pressControl('Discard')

    await screen.findByText('No cards yet')
    expect(await loadCards()).toEqual([])
    expect(listImagePaths(device)).toEqual([])
  })

  it('explains a file that is not an image', async () => {
    const { device } = await openCards()
    device.photos.cropOutcome = 'notAnImage'

    await pressControl('Library')

    expect(await screen.findByText(/isn’t an image/)).toBeOnTheScreen()
  })

  it('names a full disk as the cause of a failed crop', async () => {
    const { device } = await openCards()
    device.disk.isFull = true

    await pressControl('Library')

    expect(await screen.findByText(/free space/)).toBeOnTheScreen()
  })

  it('reports a failed capture', async () => {
    const { device } = await openCards()
    device.camera.captureError = new Error('Capture failed')
    await pressControl('Scan card')

    await pressControl('Capture')

    expect(await screen.findByText(/Couldn’t take the photo/)).toBeOnTheScreen()
  })

  it('continues from the library when camera permission is denied', async () => {
    const { device } = await openCards()
    device.permissions.statuses.camera = 'denied'
    await pressControl('Scan card')
    await screen.findByText('Camera access is off')

    await pressControl('Choose from library')

    expect(await screen.findByText('Review card')).toBeOnTheScreen()
  })

  it('continues from the library when there is no camera', async () => {
    const { device } = await openCards()
    device.camera.isAvailable = false
    await pressControl('Scan card')
    await screen.findByText('No camera available')

    await pressControl('Choose from library')

    expect(await screen.findByText('Review card')).toBeOnTheScreen()
  })

  it('starts the camera after it is allowed in system settings', async () => {
    const { device } = await openCards()
    device.permissions.statuses.camera = 'denied'
    await pressControl('Scan card')
    await pressControl('Open settings')

    device.permissions.statuses.camera = 'granted'
    await act(() => device.lifecycle.enterForeground())

    expect(await screen.findByText('Capture')).toBeOnTheScreen()
  })
})

describe('Retake', () => {
  const SAVED_RECORDS = {
    cards: [MEI],
    recaps: [buildRecap({ id: 'lotus', cardIds: ['mei'] })],
  }

  it('leaves only the new card and its image', async () => {
    const { device, loadCards } = await openCards()
    await captureCard()
    const [firstPath] = listImagePaths(device)

    await retakePhoto()

    await waitFor(() => expect(listImagePaths(device)).not.toContain(firstPath))
    expect(await loadCards()).toHaveLength(1)
  })

  it('keeps text that is typed and not yet saved', async () => {
    await openCards()
    await captureCard()
    await typeText('Name', 'Farid')

    await retakePhoto()

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Farid')
  })

  it('still asks before the new scan of a first review is discarded', async () => {
    await openCards()
    await captureCard()
    await retakePhoto()

    await pressControl('Back')

    expect(await screen.findByText('Discard this card?')).toBeOnTheScreen()
  })

  it('keeps a saved card and its links when the scan is cancelled', async () => {
    const { loadRecords } = await openCards(SAVED_RECORDS)
    await pressControl(/^Mei Chen/)

    await pressControl('Retake')
    await pressControl(/^Read the details again/)
    await screen.findByText('Capture')
    await pressControl('Close')

    const { cards, recaps } = await loadRecords()
    expect([...cards.keys()]).toEqual(['mei'])
    expect(recaps.get('lotus')?.cardIds).toEqual(['mei'])
  })

  it('moves the details and links of a saved card to the new photo', async () => {
    const { loadRecords, loadCards } = await openCards(SAVED_RECORDS)
    await pressControl(/^Mei Chen/)

    await retakePhoto(/^Replace only the photo/)

    const cards = await loadCards()
    const { recaps } = await loadRecords()
    expect(cards).toMatchObject([{ name: 'Mei Chen', isUploadPending: true }])
    expect(recaps.get('lotus')?.cardIds).toEqual([cards[0]?.id])
  })

  it('drops the details of a saved card that is to be read again', async () => {
    const { loadCards } = await openCards(SAVED_RECORDS)
    await pressControl(/^Mei Chen/)

    await retakePhoto(/^Read the details again/)

    expect(await loadCards()).toMatchObject([{ name: null, status: 'queued' }])
  })
})
