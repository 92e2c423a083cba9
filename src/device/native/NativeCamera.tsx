import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react'
import { StyleSheet } from 'react-native'
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera'

import type { CameraViewProps } from '@/device'

async function findBackCamera(): Promise<CameraDevice | undefined> {
  return (await VisionCamera.createDeviceFactory()).getDefaultCamera('back')
}

export function NativeCamera({
  ref,
  isActive,
  isFlashOn,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactNode {
  // `useCameraDevice` returns undefined both while loading and when there is no camera.
  const [device, setDevice] = useState<CameraDevice>()
  // The default container is HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' })
  const reportUnavailable = useEffectEvent(onUnavailable)

  useEffect(() => {
    findBackCamera().then(
      (camera) => (camera ? setDevice(camera) : reportUnavailable()),
      () => reportUnavailable()
    )
  }, [])

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off'
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode },
        {}
      )
      return `file://${filePath}`
    },
  }))

  if (!device) return null
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // A card lies flat on a table, where the phone's own orientation is ambiguous.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onUnavailable}
    />
  )
}
