import * as Sentry from '@sentry/react-native'
import { beforeEach, expect, it, vi } from 'vitest'

import { createCrashReporter } from './crashReporter'

vi.mock('@sentry/react-native', () => ({
  init: vi.fn(),
  captureException: vi.fn(),
}))

const DSN = 'https://key@sentry.example/1'

function filterEvent(event) {
  return Sentry.init.mock.lastCall[0].beforeSend(event)
}

beforeEach(() => vi.clearAllMocks())

it('is off without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('Crash'))

  expect(Sentry.init).not.toHaveBeenCalled()
  expect(Sentry.captureException).not.toHaveBeenCalled()
})

it('keeps only the type and the stack of a crash', () => {
  createCrashReporter(DSN)
  const stacktrace = { frames: [{ function: 'searchRecaps' }] }

  const actual = filterEvent({
    message: 'sapphire under 30',
    user: { email: 'arjun@lumora.example' },
    request: { headers: { Authorization: 'Bearer token' } },
    breadcrumbs: [{ message: 'Kandara Gems' }],
    extra: { transcript: 'The price is 28 dollars' },
    exception: {
      values: [
        { type: 'SyntaxError', value: 'Unexpected "28 dollars"', stacktrace },
      ],
    },
  })

  expect(actual).toEqual({
    exception: { values: [{ type: 'SyntaxError', stacktrace }] },
  })
})

it('reports an API failure by route template and status', () => {
  createCrashReporter(DSN).reportApiFailure({
    method: 'GET',
    route: '/recaps/{id}',
    status: 500,
  })
  const [{ name, message }] = Sentry.captureException.mock.lastCall

  const actual = filterEvent({
    exception: { values: [{ type: name, value: message }] },
  })

  expect(actual.exception.values[0].value).toBe(
    'GET /recaps/{id} failed with status 500'
  )
})
