import { fileContents } from '@test/nativeLibraries/fileSystem'
import { Platform } from '@test/nativeLibraries/reactNative'
import ImageCropPicker from 'react-native-image-crop-picker'
import { launchImageLibrary } from 'react-native-image-picker'
import { beforeEach, expect, it, vi } from 'vitest'

import { photos } from './photos'

vi.mock(
  '@dr.pogodin/react-native-fs',
  () => import('@test/nativeLibraries/fileSystem')
)
vi.mock('react-native', () => import('@test/nativeLibraries/reactNative'))
vi.mock('react-native-image-crop-picker', () => ({
  default: { openCropper: vi.fn() },
}))
vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }))

const cropPhoto = () => photos.crop('file:///tmp/photo.jpg', 'card.jpg', {})

beforeEach(() => {
  Platform.OS = 'android'
  fileContents.clear()
  fileContents.set('/tmp/photo.jpg', 'photo')
  ImageCropPicker.openCropper.mockImplementation(async () => {
    fileContents.set('/tmp/cropped.jpg', 'cropped')
    return { path: 'file:///tmp/cropped.jpg' }
  })
})

it('keeps only the cropped image', async () => {
  await cropPhoto()

  expect([...fileContents]).toEqual([['/documents/card.jpg', 'cropped']])
})

it('leaves no file after a cancelled crop', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' })

  expect(await cropPhoto()).toBe(false)
  expect(fileContents.size).toBe(0)
})

it('rejects a source that the cropper cannot read', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({
    code: 'E_NO_IMAGE_DATA_FOUND',
  })

  await expect(cropPhoto()).rejects.toEqual({ code: 'E_NO_IMAGE_DATA_FOUND' })
})

it.each([
  ['ios', 1600],
  ['android', undefined],
])('passes the cropper on %s a width of %s', async (platform, expected) => {
  Platform.OS = platform

  await cropPhoto()

  expect(ImageCropPicker.openCropper.mock.lastCall[0].width).toBe(expected)
})

it('returns no photo when the library is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true })

  expect(await photos.pickFromLibrary()).toBeNull()
})

it('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' })

  await expect(photos.pickFromLibrary()).rejects.toThrow('others')
})
