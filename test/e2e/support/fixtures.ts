import { test as baseTest, expect, type Page } from '@playwright/test'

import { createApiProxy } from '../../../dev/apiProxy.mts'
import { startDevServer, type DevServer } from '../../support/devServer'
import { createPhone, type Phone } from './phone'

interface TestFixtures {
  server: DevServer
  phone: Phone
  openSecondPhone: () => Promise<Phone>
}

interface WorkerFixtures {
  workerServer: DevServer
  previewUrl: string
}

const SERVER_BUILD_TIMEOUT_MS = 300_000

function collectPageErrors(page: Page) {
  const messages: string[] = []
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message))
  return messages
}

// Each worker has its own server, because the fakes' modes apply to a whole server.
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, use) => {
      const server = await startDevServer()
      await use(server)
      await server.stop()
    },
    { scope: 'worker', timeout: SERVER_BUILD_TIMEOUT_MS },
  ],
  previewUrl: [
    async ({ workerServer }, use) => {
      const { preview } = await import('vite')
      const previewServer = await preview({
        configFile: false,
        logLevel: 'silent',
        build: { outDir: process.env.PREVIEW_DIRECTORY },
        preview: {
          host: '127.0.0.1',
          port: 0,
          proxy: createApiProxy(workerServer.url),
        },
      })
      await use(previewServer.resolvedUrls!.local[0]!)
      await previewServer.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, use) => use(previewUrl),
  async server({ workerServer }, use) {
    await use(workerServer)
    await workerServer.resetControls()
  },
  async phone({ page, server }, use) {
    const pageErrors = collectPageErrors(page)
    await use(createPhone(page, server))
    expect(pageErrors).toEqual([])
  },
  async openSecondPhone({ browser, server }, use) {
    const context = await browser.newContext()
    await use(async () => createPhone(await context.newPage(), server))
    await context.close()
  },
})

export { expect }
