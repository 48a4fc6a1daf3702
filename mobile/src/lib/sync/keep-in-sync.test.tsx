import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { seedFamily } from '../../../test/render-app';
import { FEW_FRAMES } from '../after-paint';
import { ApiError } from '../api/errors';
import { queryClient } from '../query-client';
import { phone } from '../this-phone';
import { connectHub } from './hub';
import { keepInSync } from './keep-in-sync';

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const lastListener = (subscribe) => subscribe.mock.lastCall.at(-1);
const hub = () => connectHub.mock.results.at(-1).value;
let sync, stop;

/** How many syncs `cause` starts within that time. */
async function syncsAfter(cause, seconds = 0) {
  sync.mockClear();
  await cause();
  await pass(seconds);
  return sync.mock.calls.length;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  await seedFamily();
  phone.sync.report('online');
  sync = jest.spyOn(phone.sync, 'now').mockReset().mockResolvedValue();
  stop = keepInSync(phone, queryClient);
  await pass(0);
});

afterEach(() => {
  stop();
  queryClient.clear();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

const tap = () => phone.taps.tap({ action: 'meal', dogIds: ['dog-0'] });

test('it syncs at the start, on news, on foreground, on regaining the network, and once a minute', async () => {
  expect(sync).toHaveBeenCalledTimes(1);
  expect(await syncsAfter(lastListener(connectHub))).toBe(1);
  expect(await syncsAfter(() => lastListener(AppState.addEventListener)('active'))).toBe(1);
  expect(await syncsAfter(() => lastListener(addNetworkStateListener)({ isConnected: true }))).toBe(1);
  expect(hub().connectNow).toHaveBeenCalledTimes(2);
  expect(await syncsAfter(() => {}, 125)).toBe(2);
});

test('where WebSockets are blocked it syncs every 4 seconds, from joining until the hub gets through', async () => {
  phone.sync.report('needs-code');
  connectHub.mockReturnValueOnce({ isConnected: jest.fn(() => false), close() {} });
  expect(await syncsAfter(() => phone.sync.report('online'), 41)).toBe(10);
  hub().isConnected.mockReturnValue(true);
  expect(await syncsAfter(lastListener(connectHub), 59)).toBe(1);
});

test('a network that is reported again unchanged starts no sync', async () => {
  const report = (state) => syncsAfter(() => lastListener(addNetworkStateListener)(state));
  const wifi = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  expect(await report(wifi)).toBe(1);
  expect(await report({ ...wifi })).toBe(0);
  expect(await report({ ...wifi, isInternetReachable: true })).toBe(1);
  expect(await report({ ...wifi, isInternetReachable: true, type: 'CELLULAR' })).toBe(1);
});

test('a tap syncs once it is drawn, and is tried again while it is waiting', async () => {
  expect(await syncsAfter(tap, FEW_FRAMES / 1000)).toBe(1);
  expect(await syncsAfter(() => {}, 8)).toBeGreaterThanOrEqual(3);
});

test('failures back off to at most 8 seconds, in the background too, and success ends the retries', async () => {
  sync.mockRejectedValue(new Error('Offline'));
  await syncsAfter(lastListener(connectHub), 30);
  const tries = await syncsAfter(() => lastListener(AppState.addEventListener)('background'), 80);
  expect(tries).toBeGreaterThanOrEqual(10);
  expect(tries).toBeLessThanOrEqual(21);
  expect(await syncsAfter(() => sync.mockResolvedValue(), 50)).toBe(1);
});

test('it waits as long as the server asks', async () => {
  sync.mockRejectedValue(new ApiError(429, { code: 'rate_limited', message: 'Slow down' }, 30));
  expect(await syncsAfter(lastListener(connectHub), 29)).toBe(1);
  expect(await syncsAfter(() => {}, 2)).toBe(1);
});

test('the hub is open only while the server knows the member', async () => {
  const first = hub();
  phone.sync.report('needs-code');
  expect(first.close).toHaveBeenCalled();
  phone.sync.report('online');
  expect(hub().close).not.toHaveBeenCalled();
  await phone.account.startOver();
  expect(hub().close).toHaveBeenCalled();
});

test('once stopped, it does nothing', async () => {
  stop();
  expect(await syncsAfter(() => phone.edits.addSpot('Hall'), 120)).toBe(0);
  expect(hub().close).toHaveBeenCalled();
});
