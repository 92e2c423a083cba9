import type { ProxyOptions } from 'vite'

/** While this cookie is `true`, the proxy drops the app's API requests. */
export const AIRPLANE_MODE_COOKIE = 'airplaneMode'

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
