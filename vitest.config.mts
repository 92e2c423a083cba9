import { fileURLToPath } from 'node:url'

import { reactNativeTesting } from '@testing-library/react-native/vitest'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: {
      '@': fileURLToPath(new URL('src', import.meta.url)),
      '@test': fileURLToPath(new URL('test', import.meta.url)),
    },
  },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['src/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        plugins: [
          reactNativeTesting({
            jestResolver: 'react-native-reanimated/jest/resolver',
            jestSetupFiles: [
              'react-native-gesture-handler/jestSetup',
              './test/setupScreens.js',
            ],
          }),
        ],
        test: {
          name: 'screens',
          include: ['src/**/*.test.tsx'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          testTimeout: 180_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
})
