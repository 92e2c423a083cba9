import type { FakeDevice } from './fakeDevice'

/** Decides the result of one call to storage, the file system or the keychain. */
type Interceptor = (runCall: () => Promise<unknown>) => Promise<unknown>

function interceptMethods<Service extends object>(
  service: Service,
  intercept: Interceptor
): Service {
  const entries = Object.entries(service).map(([name, member]) => [
    name,
    typeof member === 'function'
      ? (...parameters: unknown[]) => intercept(() => member(...parameters))
      : member,
  ])
  return Object.fromEntries(entries)
}

/** Returns `device` with every call to its persistent state passing through `intercept`. */
export function createFaultyDevice(
  device: FakeDevice,
  intercept: Interceptor
): FakeDevice {
  return {
    ...device,
    openStorage: (name) =>
      interceptMethods(device.openStorage(name), intercept),
    files: interceptMethods(device.files, intercept),
    keychain: interceptMethods(device.keychain, intercept),
  }
}
