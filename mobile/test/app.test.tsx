import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { readdirSync } from 'node:fs';
import { billing, subscription } from '@/lib/billing/premium';
import { phone } from '@/lib/this-phone';
import { renderApp, seedFamily } from './render-app';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

const press = async (name) => {
  const target = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(target));
};
const storedOutbox = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'));

describe('Home', () => {
  beforeEach(() => seedFamily());

  test('a tap is stored, felt and shown, and Undo takes it back', async () => {
    renderApp();
    await press('Pee outside');
    const row = within(await screen.findByTestId('feed-row'));
    for (const text of ['Pee outside', 'by Sam', 'Pending']) expect(row.getByText(text)).toBeTruthy();
    expect(await storedOutbox()).toHaveLength(1);
    expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
    expect(screen.getByTestId('next-reminder')).toHaveTextContent(/Next reminder/);

    await press('Undo');
    await waitFor(() => expect(screen.queryByTestId('feed-row')).toBeNull());
  });

  test('an accident is saved with its spot', async () => {
    renderApp();
    await press('Poop accident');
    await press('Kitchen');
    expect(await screen.findByText('Poop accident · Kitchen')).toBeTruthy();
  });

  test('a write that AsyncStorage refuses is reported, and not shown as saved', async () => {
    renderApp();
    await screen.findByTestId('log-grid');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Meal');
    expect(await screen.findByText(/Not saved/)).toBeTruthy();
    expect(screen.queryByTestId('feed-row')).toBeNull();
  });
});

describe('every route renders', () => {
  const ROUTES = {
    '(tabs)/index': ['/', 'Both outside'],
    '(tabs)/history': ['/history', 'Share today'],
    '(tabs)/insights': ['/insights', 'Not enough data yet'],
    '(tabs)/family': ['/family', 'Family & Code'],
    '+not-found': ['/nowhere', /Home/],
    'dogs/index': ['/dogs', 'Biscuit'],
    'dogs/new': ['/dogs/new', "Dog's name"],
    'dogs/[id]': ['/dogs/dog-0', /Delete Biscuit|Delete dog/],
    'entry/[id]': ['/entry/first', 'Note'],
    export: ['/export', 'CSV'],
    'family-code': ['/family-code', 'K7M2QX'],
    import: ['/import', 'Choose file'],
    join: ['/join', 'Family code'],
    onboarding: ['/onboarding', 'Create family'],
    paywall: ['/paywall', /Premium/],
    recover: ['/recover', 'Use the link here'],
    'recovery-link': ['/recovery-link', 'Make link'],
    reminders: ['/reminders', /Night/],
    settings: ['/settings', 'Leave family'],
  };

  test('and this list has them all', () => {
    const files = readdirSync('app', { recursive: true }).filter((file) =>
      /(?<!_layout|\+native-intent)\.tsx$/.test(file),
    );
    expect(files.map((file) => file.replace('.tsx', '')).sort()).toEqual(Object.keys(ROUTES).sort());
  });

  test.each(Object.values(ROUTES))('%s', async (url, text) => {
    await seedFamily();
    await phone.taps.tap({ action: 'meal', dogIds: ['dog-0'], onceId: 'first' });
    await billing.purchase();
    await subscription.refresh();
    if (url === '/join' || url === '/onboarding') await phone.log.erase();
    renderApp(url);
    expect(await screen.findAllByText(text, {}, { timeout: 5000 })).not.toHaveLength(0);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });
});
