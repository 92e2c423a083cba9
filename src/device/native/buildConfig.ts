import type { AppConfig } from '@/device'

// babel.config.js inlines these variables, and refuses a release build without an HTTPS address.
declare const process: {
  env: { APP_VERSION: string; BOOTHNOTE_API_URL?: string; SENTRY_DSN?: string }
}

export const sentryDsn = process.env.SENTRY_DSN

export const config: AppConfig = {
  apiUrl: (process.env.BOOTHNOTE_API_URL || 'http://localhost:8080').replace(
    /\/+$/,
    ''
  ),
  appVersion: process.env.APP_VERSION,
}
