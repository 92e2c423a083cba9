import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Builds the preview once per run. Workers find it through PREVIEW_DIRECTORY. */
export default async function buildPreview() {
  const { build } = await import('vite')
  const outputDirectory = await mkdtemp(join(tmpdir(), 'boothnote-preview-'))
  await build({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  })
  process.env.PREVIEW_DIRECTORY = outputDirectory
  return () => rm(outputDirectory, { recursive: true })
}
