export { buildFailure, createFakeApi, TEST_CREDENTIALS } from './fakeApi'
export type { FakeApi } from './fakeApi'
export { createFakeDevice } from './fakeDevice'
export type { FakeDevice } from './fakeDevice'
