import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { relative } from 'node:path'

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}
const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`

// These bundles only prove that the app compiles. Xcode and Gradle build the ones that ship.
const env = {
  BOOTHNOTE_API_URL: 'https://api.boothnote.example',
  ...process.env,
}

function findDevelopmentSources(sourceMapPath: string): string[] {
  // Metro writes an index map, with one section per module.
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sections: { map: { sources: string[] } }[]
  }
  return sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative('.', source).replaceAll('\\', '/'))
    .filter((source) =>
      /^(dev|test)\/|^src\/.*(\.test\.|\/fixtures\/)/.test(source)
    )
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = `build/${platform}`
  const bundlePath = `${outputDirectory}/index.bundle`
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = `${outputDirectory}/index.hbc`
  mkdirSync(outputDirectory, { recursive: true })

  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { env, stdio: ['ignore', 'ignore', 'inherit'] }
  )

  const developmentSources = findDevelopmentSources(sourceMapPath)
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`
    )
  }

  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  )
  console.log(
    `${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`
  )
}

buildBundle('android')
buildBundle('ios')
