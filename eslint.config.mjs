import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

const DEVELOPMENT_CODE = {
  regex: '^@test/|(^|/)(dev|test)/',
  message: 'App source must not import dev/ or test/.',
}

const PHONE_LIBRARIES = {
  group: [
    '@/device/native',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@sayem314/*',
    '@sentry/*',
    'react-native-bootsplash',
    'react-native-contacts',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-image-*',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Use DeviceServices; only src/device/native imports this library.',
}

/** Forbids the source files matching `files` to import the `layers` above them. */
function restrictLayers(files, layers, libraries = [PHONE_LIBRARIES]) {
  const upperLayers = layers.map((layer) => ({
    regex: `^(@/|(\\.\\./)+)${layer}(/|$)`,
    message: `Imports point from screens to features to services to api and device; "${layer}" is above this file.`,
  }))
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...libraries, ...upperLayers] },
      ],
    },
  }
}

const ABOVE_FEATURES = ['screens', 'navigation']
const ABOVE_SERVICES = [...ABOVE_FEATURES, 'features']
const ABOVE_API = [...ABOVE_SERVICES, 'services']

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'src/api/generated']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { ...reactHooks.configs.flat.recommended, ignores: ['test/**/*.ts'] },
  {
    files: ['{src,dev,scripts}/**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['*.config.js', 'test/setupScreens.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', jest: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictLayers(['src/**'], []),
  restrictLayers(['src/features/**'], ABOVE_FEATURES),
  restrictLayers(['src/services/**'], [...ABOVE_SERVICES, 'components']),
  restrictLayers(['src/{api,device}/**'], ABOVE_API),
  restrictLayers(['src/device/native/**'], ABOVE_API, []),
  restrictLayers(
    ['src/{components,theme}/**'],
    [...ABOVE_API, 'api', 'device']
  ),
  prettier
)
