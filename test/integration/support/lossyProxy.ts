import { once } from 'node:events'
import { createServer, request as sendRequest } from 'node:http'
import type { IncomingMessage } from 'node:http'
import { connect } from 'node:net'
import type { AddressInfo } from 'node:net'
import { pipeline } from 'node:stream'

/** `dropResponse` lets the server handle the request, then breaks the connection. */
export type Delivery = 'deliver' | 'dropRequest' | 'dropResponse'

function ignoreError(): void {}

function formatRequestHead({ method, url, headers }: IncomingMessage): string {
  const lines = Object.entries(headers).map(
    ([name, value]) => `${name}: ${value}`
  )
  return [`${method} ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n')
}

/** Starts a loopback proxy to `serverUrl` that asks `getDelivery` about each request. */
export async function startLossyProxy(
  serverUrl: string,
  getDelivery: (operation: string) => Delivery
): Promise<{ url: string; close(): void }> {
  const { hostname, port } = new URL(serverUrl)

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request
    const delivery = getDelivery(`${method} ${path}`)
    if (delivery === 'dropRequest') return response.destroy()

    const upstream = sendRequest({ hostname, port, method, path, headers })
    upstream.on('error', () => response.destroy())
    upstream.on('response', (serverResponse) => {
      if (delivery === 'dropResponse' || response.destroyed) {
        serverResponse.resume()
        return response.destroy()
      }
      response.writeHead(
        serverResponse.statusCode ?? 502,
        serverResponse.headers
      )
      pipeline(serverResponse, response, ignoreError)
    })
    pipeline(request, upstream, ignoreError)
  })

  proxy.on('upgrade', (request, socket) => {
    if (getDelivery(`GET ${request.url}`) !== 'deliver') return socket.destroy()
    const upstream = connect(Number(port), hostname)
    upstream.write(formatRequestHead(request))
    pipeline(socket, upstream, socket, ignoreError)
  })

  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close() {
      proxy.close()
      proxy.closeAllConnections()
    },
  }
}
