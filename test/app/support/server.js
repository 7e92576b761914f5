import { startRemoteServer } from '#test/support/remote-server';

/** The importing test file's server, once its tests are running. */
export const server = {};

beforeAll(async () => Object.assign(server, await startRemoteServer()));
afterEach(() => server.proxy.clear());
afterAll(() => server.stop());
