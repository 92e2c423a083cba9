import * as Sentry from '@sentry/react-native'

import type { CrashReporter } from '@/device'

const API_FAILURE_NAME = 'ApiFailure'

/**
 * Keeps an event's error types and stack frames. Any other message can quote a transcript, a query
 * or an address, as JSON and validation errors do, so only our own API failure message is kept.
 */
function removeUserData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.breadcrumbs
  delete event.request
  delete event.extra
  delete event.user
  delete event.message
  for (const exception of event.exception?.values ?? []) {
    if (exception.type !== API_FAILURE_NAME) delete exception.value
  }
  return event
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError() {}, reportApiFailure() {} }

  // Native crashes bypass `beforeSend`, so breadcrumbs are turned off at the source.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    beforeSend: removeUserData,
  })
  return {
    reportError(error) {
      Sentry.captureException(error)
    },
    reportApiFailure({ method, route, status }) {
      const error = new Error(`${method} ${route} failed with status ${status}`)
      error.name = API_FAILURE_NAME
      Sentry.captureException(error, {
        fingerprint: [method, route, String(status)],
      })
    },
  }
}
