import sampleAudioUrl from '../assets/sample-recap.m4a'

/** MP4 audio from the computer's microphone, or the sample where there is none. */
export interface AudioSource {
  getAudio(): Blob
  getLevel(durationMs: number): number
  pause(): void
  resume(): void
  close(): Promise<void>
}

const CHUNK_INTERVAL_MS = 1000

function createMicrophoneSource(stream: MediaStream): AudioSource {
  const chunks: Blob[] = []
  const mediaRecorder = new MediaRecorder(stream, {
    mimeType: 'audio/mp4',
    audioBitsPerSecond: 32_000,
  })
  mediaRecorder.ondataavailable = ({ data }) => chunks.push(data)
  const stopped = new Promise((resolve) => (mediaRecorder.onstop = resolve))
  mediaRecorder.start(CHUNK_INTERVAL_MS)

  const context = new AudioContext()
  const analyser = context.createAnalyser()
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(analyser.fftSize)

  return {
    getAudio: () => new Blob(chunks, { type: 'audio/mp4' }),
    getLevel() {
      analyser.getFloatTimeDomainData(samples)
      return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))))
    },
    pause: () => mediaRecorder.pause(),
    resume: () => mediaRecorder.resume(),
    async close() {
      mediaRecorder.stop()
      await stopped
      stream.getTracks().forEach((track) => track.stop())
      await context.close()
    },
  }
}

async function createSampleSource(): Promise<AudioSource> {
  const audio = await (await fetch(sampleAudioUrl)).blob()
  return {
    getAudio: () => audio,
    // Two sine waves resemble the syllables and phrases of speech.
    getLevel: (durationMs) =>
      0.08 +
      0.9 * Math.abs(Math.sin(durationMs / 190) * Math.sin(durationMs / 1730)),
    pause() {},
    resume() {},
    async close() {},
  }
}

export function openAudioSource(): Promise<AudioSource> {
  return navigator.mediaDevices
    .getUserMedia({ audio: true })
    .then(createMicrophoneSource)
    .catch(createSampleSource)
}
