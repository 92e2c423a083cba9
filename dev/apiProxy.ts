import type { ProxyOptions } from 'vite'

import { AIRPLANE_MODE_COOKIE } from './airplaneMode'

/** Forwards `/api/*` for the app and `/dev/*` for the control panel to the dev server. */
export function createApiProxy(target: string): Record<string, ProxyOptions> {
  return {
    '^/api/': {
      target,
      ws: true,
      rewrite: (path) => path.slice('/api'.length),
      bypass(request) {
        if (request.headers.cookie?.includes(`${AIRPLANE_MODE_COOKIE}=true`)) {
          request.socket.destroy()
          return false
        }
      },
    },
    '^/dev/': { target },
  }
}
