import { Alert } from 'react-native';
import { confirm } from './confirm';

function ask(alternative) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);
  const answer = confirm({
    title: 'Delete Biscuit?',
    message: 'For good.',
    confirmLabel: 'Delete',
    destructive: true,
    alternative,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, options, button: (text) => buttons.find((button) => button.text === text) };
}

test('going ahead answers true, from a button marked as destructive', async () => {
  const { answer, button } = ask();
  expect(button('Delete').style).toBe('destructive');
  button('Delete').onPress();
  expect(await answer).toBe(true);
});

test('Cancel answers false', async () => {
  const { answer, button } = ask();
  button('Cancel').onPress();
  expect(await answer).toBe(false);
});

test('the alternative is taken in place of going ahead', async () => {
  const onPress = jest.fn();
  const { answer, button } = ask({ label: 'Archive', onPress });
  button('Archive').onPress();
  expect(await answer).toBe(false);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("Android's back button answers false", async () => {
  const { answer, options } = ask();
  options.onDismiss();
  expect(await answer).toBe(false);
});
