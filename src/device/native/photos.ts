import { Platform } from 'react-native'
import ImageCropPicker from 'react-native-image-crop-picker'
import { launchImageLibrary } from 'react-native-image-picker'

import type { PhotoTools } from '@/device'

import { importFile, removeIfExists } from './files'

const MAX_EDGE_PIXELS = 1600
// On iOS the cropper can hang if it opens while the picker is still closing.
const PICKER_DISMISSAL_MS = 500

/** Without a size iOS returns a thumbnail; with one, Android stretches the crop to fit it. */
function getSizeOptions(): Record<string, number> {
  return Platform.OS === 'ios'
    ? { width: MAX_EDGE_PIXELS, height: 1000 }
    : {
        compressImageMaxWidth: MAX_EDGE_PIXELS,
        compressImageMaxHeight: MAX_EDGE_PIXELS,
      }
}

export const photos: PhotoTools = {
  async pickFromLibrary() {
    // A quality below 1 makes iOS convert HEIC to JPEG.
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    })
    if (errorCode)
      throw new Error(`Photo library failed with errorCode "${errorCode}"`)
    if (Platform.OS === 'ios') {
      await new Promise<void>((resolve) =>
        setTimeout(resolve, PICKER_DISMISSAL_MS)
      )
    }
    return assets?.[0]?.uri ?? null
  },

  async crop(sourceUri, path, labels) {
    try {
      const image = await ImageCropPicker.openCropper({
        ...getSizeOptions(),
        path: sourceUri,
        mediaType: 'photo',
        freeStyleCropEnabled: true,
        compressImageQuality: 0.8,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
      })
      await importFile(image.path, path)
      return true
    } catch (error) {
      if ((error as { code?: string }).code === 'E_PICKER_CANCELLED')
        return false
      throw error
    } finally {
      await removeIfExists(sourceUri)
    }
  },
}
