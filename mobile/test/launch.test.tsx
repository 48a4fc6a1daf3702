import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScreenStack } from 'react-native-screens';
import { phone } from '@/lib/this-phone';
import { palettes } from '@/theme';
import { renderApp, seedFamily } from './render-app';

const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Opens the app on a phone with no log. */
async function launch(url) {
  await phone.log.erase();
  const app = renderApp(url);
  await pass(0.5);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a link is kept while a token that outlived its log gets the family back', async () => {
  const later = () => new Promise((resolve) => setTimeout(resolve, 1000));
  jest.spyOn(phone.account, 'resume').mockImplementation(() => later().then(seedFamily.bind(null, ['Biscuit'])));
  const app = await launch('/settings');
  expect(screen.queryByText('Create family')).toBeNull();
  await pass(2);
  expect(app.getPathname()).toBe('/settings');
});

test('a server that does not answer holds Onboarding back for no more than 3 seconds', async () => {
  jest.spyOn(phone.account, 'resume').mockReturnValue(new Promise(() => {}));
  await launch('/');
  await pass(3);
  await pass(0);
  expect(screen.getByText('Create family')).toBeTruthy();
});

test('Back from an invite link that started the app leads to Onboarding', async () => {
  await launch('/join?code=K7M2QX');
  await pass(0);
  expect(screen.getByLabelText('Family code').props.value).toBe('K7M2QX');
  await press('Back');
  await pass(0);
  expect(screen.getByText('Create family')).toBeTruthy();
});

test('joining from an invite link opens Home', async () => {
  jest.spyOn(phone.account, 'join').mockImplementation(() => seedFamily());
  const app = await launch('/join?code=K7M2QX&name=Sam');
  await pass(0);
  await press('Join');
  await pass(1);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByTestId('log-grid')).toBeTruthy();
});

test("the stack paints the theme's page behind its screens", async () => {
  await launch('/');
  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle.backgroundColor).toBe(palettes.light.page);
});
