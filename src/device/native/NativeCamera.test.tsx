import { render, waitFor } from '@testing-library/react-native'
import { createRef } from 'react'
import { expect, it, vi } from 'vitest'

import { NativeCamera } from './NativeCamera'

const { getDefaultCamera, capturePhotoToFile } = vi.hoisted(() => ({
  getDefaultCamera: vi.fn(),
  capturePhotoToFile: vi.fn(async () => ({ filePath: '/tmp/photo.jpg' })),
}))

vi.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  usePhotoOutput: () => ({ capturePhotoToFile }),
  VisionCamera: { createDeviceFactory: async () => ({ getDefaultCamera }) },
}))

async function renderCamera(device) {
  getDefaultCamera.mockReturnValue(device)
  const props = { ref: createRef(), onReady: vi.fn(), onUnavailable: vi.fn() }
  await render(<NativeCamera isActive isFlashOn {...props} />)
  return props
}

it('reports a phone without a back camera', async () => {
  const { onUnavailable } = await renderCamera(undefined)

  await waitFor(() => expect(onUnavailable).toHaveBeenCalledOnce())
})

it('returns a photo as a file URI', async () => {
  const { ref } = await renderCamera({ hasFlash: true })

  expect(await ref.current.capturePhoto()).toBe('file:///tmp/photo.jpg')
})

it.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %s sets the flash %s', async (hasFlash, flashMode) => {
  const { ref } = await renderCamera({ hasFlash })

  await ref.current.capturePhoto()

  expect(capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode }, {})
})
