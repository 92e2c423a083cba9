export { createFakeDevice } from './fakeDevice'
export type { FakeDevice } from './fakeDevice'
