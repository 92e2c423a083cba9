import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactNode,
} from 'react'

import type { CameraViewProps } from '@/device'

import sampleCardUrl from '../assets/sample-card.jpg'
import { previewControls } from '../controls'
import { encodeJpeg } from './photos'

/** Shows the computer's camera, or the sample card where there is none. */
export function PreviewCamera({
  ref,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null)

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const video = videoRef.current
      if (!video?.srcObject) return sampleCardUrl
      return URL.createObjectURL(await encodeJpeg(video))
    },
  }))

  const showStream = useEffectEvent((stream: MediaStream | null) => {
    if (!previewControls.phone.getState().hasCamera) return onUnavailable()
    // A stream is ready only once it has a frame to capture.
    if (stream && videoRef.current) videoRef.current.srcObject = stream
    else onReady()
  })

  useEffect(() => {
    const opening = navigator.mediaDevices
      .getUserMedia({ video: true })
      .catch(() => null)
    void opening.then((stream) => showStream(stream))
    return () => {
      void opening.then((stream) =>
        stream?.getTracks().forEach((track) => track.stop())
      )
    }
  }, [])

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onLoadedData={onReady}
      style={videoStyle}
    />
  )
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  background: `#8f897d url(${sampleCardUrl}) center / 82% no-repeat`,
}
