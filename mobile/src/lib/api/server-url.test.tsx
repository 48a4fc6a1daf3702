import { ApiClient } from './api-client';
import { serverUrl } from './server-url';

// As `npx expo run` builds it: with no development client, the manifest does not name the bundler.
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

beforeEach(() => delete process.env.EXPO_PUBLIC_API_URL);
afterEach(() => (globalThis.__DEV__ = true));

test('in development, the server is on the machine that serves the bundle', () => {
  window.location = new URL('http://192.168.1.20:8081');
  expect(serverUrl()).toBe('http://192.168.1.20:3000');
});

test('a configured address wins, without its last slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://potty.example.com/';
  expect(serverUrl()).toBe('https://potty.example.com');
});

test('a release build with no address says so, and does not blame the connection', async () => {
  globalThis.__DEV__ = false;
  const { httpTransport } = jest.requireActual('./http-transport');
  await expect(new ApiClient(httpTransport, 'token').createFamily('Sam')).rejects.toThrow('Set EXPO_PUBLIC_API_URL');
});
