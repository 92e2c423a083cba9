import { execFile, spawn, type ChildProcess } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'

const runCommand = promisify(execFile)

const NORMAL_FAKES = {
  transcriber: 'normal',
  translator: 'normal',
  extractor: 'normal',
  cardReader: 'normal',
}

export interface TestAccount {
  email: string
  password: string
  accessToken: string
  refreshToken: string
  userId: string
}

export interface InboxMessage {
  id: string
  from: string
  to: string
  replyTo: string
  subject: string
  text: string
  html: string
  attachments: { fileName: string; content: string }[]
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>

/** Keeps the host and credentials of DATABASE_URL, if set, and replaces its database name. */
function getDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///')
  url.pathname = `/${databaseName}`
  return url.href
}

/** Resolves with the address that the server prints once it accepts requests. */
function waitForAddress(serverProcess: ChildProcess) {
  let errorOutput = ''
  serverProcess.stderr!.on('data', (chunk) => {
    errorOutput = (errorOutput + chunk).slice(-4000)
  })
  return new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout!).on('line', (line) => {
      const address = /listening on http:\/\/(\S+)/.exec(line)?.[1]
      if (address) resolve(address)
    })
    serverProcess.once('close', (code) =>
      reject(
        new Error(`The dev server exited with code ${code}: ${errorOutput}`)
      )
    )
  })
}

/** Builds and starts server/dev with its own database, media directory and port. */
export async function startDevServer({ seed = false } = {}) {
  const workDirectory = await mkdtemp(join(tmpdir(), 'boothnote-server-'))
  const binaryPath = join(workDirectory, 'dev')
  const mediaDirectory = join(workDirectory, 'media')
  const databaseName = `boothnote_test_${randomUUID().replaceAll('-', '')}`
  await runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './dev'])

  let serverProcess: ChildProcess

  function launchProcess(address: string) {
    serverProcess = spawn(binaryPath, [`-seed=${seed}`], {
      cwd: workDirectory,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(databaseName),
        HTTP_ADDRESS: address,
        MEDIA_DIRECTORY: mediaDirectory,
      },
    })
    return waitForAddress(serverProcess)
  }

  async function killProcess() {
    if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit')
  }

  const address = await launchProcess('127.0.0.1:0')
  const url = `http://${address}`

  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    })
    if (!response.ok) {
      throw new Error(
        `${method} ${path} returned status ${response.status}: ${await response.text()}`
      )
    }
    return response
  }

  async function setFakes(modes: Partial<typeof NORMAL_FAKES>) {
    await sendRequest('PUT', '/dev/fakes', modes)
  }

  async function setSmtpRefusal(refuse: boolean) {
    await sendRequest('PUT', '/dev/smtp', { refuse })
  }

  return {
    url,
    mediaDirectory,
    setFakes,
    setSmtpRefusal,
    async resetControls() {
      await setFakes(NORMAL_FAKES)
      await setSmtpRefusal(false)
    },
    async listMessages(): Promise<InboxMessage[]> {
      return (await sendRequest('GET', '/dev/inbox/messages')).json()
    },
    async createAccount({
      preferredLanguage = 'en',
    } = {}): Promise<TestAccount> {
      const credentials = {
        email: `buyer-${randomUUID().slice(0, 8)}@lumora.example`,
        password: randomUUID(),
      }
      const response = await sendRequest('POST', '/auth/sign-up', {
        ...credentials,
        preferredLanguage,
      })
      const { accessToken, refreshToken, user } = await response.json()
      return { ...credentials, accessToken, refreshToken, userId: user.id }
    },
    /** Kills the process without warning and starts it again on the same port and data. */
    async restart() {
      await killProcess()
      await launchProcess(address)
    },
    async stop() {
      await killProcess()
      await runCommand('psql', [
        getDatabaseUrl('postgres'),
        '-c',
        `DROP DATABASE ${databaseName} WITH (FORCE)`,
      ])
      await rm(workDirectory, { recursive: true })
    },
  }
}
