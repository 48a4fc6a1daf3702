import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { phone } from '@/lib/this-phone';
import { seedFamily } from '../../../test/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('./routes', () => ({ routes: require('expo-router/testing-library').getMockContext('./app') }));

test('the splash screen stays until the log is read, and a failed read is shown and can be tried again', async () => {
  await seedFamily();
  jest.useFakeTimers();
  let failRead;
  const open = jest.spyOn(phone.log, 'open').mockReturnValue(new Promise((_resolve, reject) => (failRead = reject)));
  const { Launch } = await import('./launch');
  render(<Launch />);
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  // React prints the error that the crash screen catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  failRead(new Error('Storage is busy'));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(hide).toHaveBeenCalled();
  expect(screen.getByText(/Storage is busy/)).toBeTruthy();

  open.mockRestore();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByTestId('log-grid')).toBeTruthy();
});
