import { execFileSync } from 'node:child_process'
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'

const PLATFORMS = ['android', 'ios'] as const

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<string, unknown> } | undefined
  >
}

function runNodeScript(...scriptArguments: string[]): string {
  return execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' })
}

/** Lists the app's dependencies that ship native code, apart from React Native itself. */
function listNativePackages(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))
  return Object.keys(dependencies).filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some((file) =>
        file.endsWith('.podspec')
      )
  )
}

const nativePackages = listNativePackages()
const config: AutolinkingConfig = JSON.parse(
  runNodeScript('node_modules/react-native/cli.js', 'config')
)

for (const platform of PLATFORMS) {
  const unlinkedPackages = nativePackages.filter(
    (name) => !config.dependencies[name]?.platforms[platform]
  )
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Not autolinked on ${platform}: ${unlinkedPackages.join(', ')}`
    )
  }

  const outputDirectory = `build/codegen/${platform}`
  rmSync(outputDirectory, { recursive: true, force: true })
  runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`
  )
  if (!existsSync(outputDirectory)) {
    throw new Error(
      `Codegen for ${platform} wrote nothing to "${outputDirectory}"`
    )
  }
  console.log(
    `${platform}: ${nativePackages.length} native modules autolinked, codegen passed`
  )
}
