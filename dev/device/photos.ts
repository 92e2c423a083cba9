import type { PhotoTools } from '@/device'

import { writeFile } from './files'

const MAX_EDGE_PIXELS = 1600

/** Draws an image or a video frame as a JPEG of the size that the phone's cropper produces. */
export async function encodeJpeg(source: ImageBitmapSource): Promise<Blob> {
  const bitmap = await createImageBitmap(source)
  const scale = Math.min(
    1,
    MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height)
  )
  const canvas = new OffscreenCanvas(
    bitmap.width * scale,
    bitmap.height * scale
  )
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })
}

export const photos: PhotoTools = {
  pickFromLibrary: () =>
    new Promise((resolve) => {
      const input = document.createElement('input')
      input.type = 'file'
      input.accept = 'image/*'
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files?.[0]
        resolve(file ? URL.createObjectURL(file) : null)
      }
      input.click()
    }),
  // The stand-in has no crop screen: it accepts the whole image.
  async crop(sourceUri, path) {
    const source = await (await fetch(sourceUri)).blob()
    await writeFile(path, await encodeJpeg(source))
    return true
  },
}
