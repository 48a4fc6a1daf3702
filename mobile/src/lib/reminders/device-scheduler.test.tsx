// First, so that it is in place when the library loads.
import { FEW_FRAMES } from '../after-paint';
import { deliver, pendingFor, system } from '../../../test/fake-notifications';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { PermissionNotice } from '@/components/reminders/permission-notice';
import { seedFamily } from '../../../test/render-app';
import { httpTransport } from '../api/http-transport';
import { phone } from '../this-phone';
import { startReminders } from './start-reminders';
import { reconciler, scheduler } from './this-phone-reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: { Success: 1 } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-router', () => ({ router: { canDismiss: () => true, dismissAll: jest.fn(), navigate: jest.fn() } }));
jest.mock('expo-router/testing-library', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { android: { package: 'app.example' } } },
}));

const isAndroid = Platform.OS === 'android';
const TAP = Notifications.DEFAULT_ACTION_IDENTIFIER;
let day = 9;
let biscuit, juno;

const at = (time) => new Date(`2026-06-${day}T${time}`).getTime();
const runTask = (name, data) => new Map(require('expo-task-manager').defineTask.mock.calls).get(name)({ data });
const report = (response) => Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
const ringsAt = (dogId) => pendingFor(dogId)?.trigger.timestamp;

/** Runs what waits for the paint, and leaves the clock where it was. */
async function settle() {
  const now = Date.now();
  await act(() => jest.advanceTimersByTimeAsync(FEW_FRAMES));
  jest.setSystemTime(now);
}

async function pee(dogId = biscuit) {
  await act(() => phone.taps.tap({ action: 'pee_outside', dogIds: [dogId] }));
  await settle();
}

async function comeToForeground() {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await settle();
}

beforeAll(() => {
  jest.useFakeTimers();
  startReminders();
});

beforeEach(async () => {
  day += 1;
  jest.setSystemTime(at('10:00'));
  system.permission = { status: 'granted', canAskAgain: true };
  [biscuit, juno] = (await seedFamily(['Biscuit', 'Juno'])).map(({ id }) => id);
  await settle();
  system.calls.length = 0;
  router.navigate.mockClear();
});

test('a pee schedules one dated, time-sensitive notification', async () => {
  await pee();
  expect([...system.pending.values()]).toMatchObject([
    {
      content: {
        body: 'Biscuit may need to go out. Last potty 10:00, by Sam.',
        sound: true,
        categoryIdentifier: 'reminder',
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', timestamp: at('11:00'), channelId: 'reminders' },
    },
  ]);
  const options = { opensAppToForeground: !isAndroid };
  expect(system.categories.get('reminder')).toEqual([
    { identifier: 'pee_outside', buttonTitle: 'Pee outside', options },
    { identifier: 'poop_outside', buttonTitle: 'Poop outside', options },
    { identifier: 'no_luck', buttonTitle: 'No luck', options },
  ]);
  expect(system.channels.get('reminders')?.importance).toBe(
    isAndroid ? Notifications.AndroidImportance.HIGH : undefined,
  );
});

test('a time is rounded up to a whole second that is still ahead', async () => {
  await scheduler.schedule({ id: 'soon', kind: 'ordinary', dogIds: [biscuit], fireAt: at('10:30') + 1 });
  await scheduler.schedule({ id: 'now', kind: 'ordinary', dogIds: [juno], fireAt: at('10:00') });
  expect([ringsAt(biscuit), ringsAt(juno)]).toEqual([at('10:30:01'), at('10:00:01')]);
});

test('it shows, with sound, while the app is open', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  await pee();
  expect(await handleNotification(deliver(biscuit).notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('an unchanged reminder is set again on foreground, and only then', async () => {
  await pee();
  system.calls.length = 0;
  await reconciler.run();
  expect(system.calls).not.toContain('scheduleNotificationAsync');
  await comeToForeground();
  expect(system.calls).toContain('scheduleNotificationAsync');
});

test('a change that arrives in the background is planned without waiting for a timer', async () => {
  AppState.currentState = 'background';
  await phone.taps.tap({ action: 'pee_outside', dogIds: [biscuit] });
  AppState.currentState = 'active';
  for (let turn = 0; turn < 500; turn++) await Promise.resolve();
  expect(ringsAt(biscuit)).toBe(at('11:00'));
});

test('a nap cancels it, and a potty dismisses a delivered one', async () => {
  await pee(biscuit);
  await pee(juno);
  await phone.taps.tap({ action: 'nap_start', dogIds: [juno] });
  await settle();
  expect([...system.pending.values()]).toMatchObject([
    pendingFor(biscuit),
    { content: { body: 'Is Juno still napping?', sound: false } },
  ]);
  deliver(biscuit);
  system.shown.set('group-summary', { request: { identifier: 'group-summary', content: {} } });
  await reconciler.run();
  expect(system.shown.size).toBe(2);
  jest.setSystemTime(at('11:02'));
  await pee();
  expect([...system.shown.keys()]).toEqual(['group-summary']);
  expect(ringsAt(biscuit)).toBe(at('12:02'));
  system.shown.clear();
});

test('tapping it opens Home on that dog, and syncs', async () => {
  await pee(juno);
  httpTransport.mockClear();
  report(deliver(juno, TAP));
  await settle();
  expect(phone.log.store.getState().preferences.selected).toBe(juno);
  expect(router.navigate).toHaveBeenCalledWith('/');
  expect(httpTransport).toHaveBeenCalled();
  expect((await phone.log.count()).entries).toBe(1);
});

test('the tap that launched the app is taken once', async () => {
  await pee();
  system.lastResponse = deliver(biscuit, TAP);
  const listener = jest.fn();
  scheduler.onResponse(listener);
  scheduler.onResponse(listener);
  expect(listener.mock.calls).toMatchObject([[{ reminder: { dogIds: [biscuit] }, action: 'open' }]]);
});

test.each(['pee', 'poop'])('the %s button logs once, though it is reported twice', async (type) => {
  await pee();
  const response = deliver(biscuit, `${type}_outside`);
  if (isAndroid) await runTask('reminder-button', response);
  else report(response);
  await settle();
  expect([system.shown.size, ringsAt(biscuit)]).toEqual([0, at('12:00')]);

  jest.setSystemTime(at('11:10'));
  report(response);
  await settle();
  expect(await phone.log.read({ from: at('10:30') })).toMatchObject([
    { type, outcome: 'outside', occurredAt: at('11:00') },
  ]);
  expect(router.navigate.mock.calls.length > 0).toBe(!isAndroid);
});

test('the No luck button logs it, and rings again in 15 minutes', async () => {
  await pee();
  report(deliver(biscuit, 'no_luck'));
  await settle();
  expect([system.shown.size, ringsAt(biscuit)]).toEqual([0, at('11:15')]);
  expect(await phone.log.read({ from: at('10:30') })).toMatchObject([{ type: 'no_luck', outcome: 'none' }]);
});

test('the background task is registered, and syncs and replans even with the server out of reach', async () => {
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('sync-and-replan', { minimumInterval: 15 });
  await pee();
  system.pending.clear();
  httpTransport.mockClear();
  expect(await runTask('sync-and-replan')).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(httpTransport).toHaveBeenCalled();
  expect(ringsAt(biscuit)).toBe(at('11:00'));
});

test('permission is asked for only after the first potty, and a refusal leads to the settings', async () => {
  system.permission = { status: isAndroid ? 'denied' : 'undetermined', canAskAgain: true };
  system.answer = { status: 'denied', canAskAgain: isAndroid };
  await reconciler.run();
  render(<PermissionNotice />);
  expect(screen.toJSON()).toBeNull();
  await pee();
  expect(system.calls).not.toContain('requestPermissionsAsync');
  fireEvent.press(screen.getByText('Turn on'));
  fireEvent.press(await screen.findByText('Open settings'));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  system.permission = { status: 'granted', canAskAgain: true };
  await comeToForeground();
  expect(screen.queryByTestId('permission-banner')).toBeNull();
});

test('only Android 14 and later offer the step that allows exact alarms', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  await pee();
  expect(render(<PermissionNotice />).toJSON()).toBeNull();
  version.mockReturnValue(34);
  expect(render(<PermissionNotice />).toJSON() !== null).toBe(isAndroid);
  if (isAndroid) {
    system.calls.length = 0;
    fireEvent.press(screen.getByText('Allow'));
    await waitFor(() => expect(screen.toJSON()).toBeNull());
    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.example',
    });
    expect(system.calls).toContain('scheduleNotificationAsync');
  }
  version.mockRestore();
});

test('a channel silenced on Android counts as denied', async () => {
  system.channels.set('reminders', { importance: Notifications.AndroidImportance.NONE });
  expect(await scheduler.permissionStatus()).toBe(isAndroid ? 'denied' : 'granted');
  system.channels.delete('reminders');
});
