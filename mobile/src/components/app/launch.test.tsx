import { act, render, screen } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { phone } from '@/lib/this-phone';
import { seedFamily } from '../../../test/render-app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('./routes', () => ({ routes: require('expo-router/testing-library').getMockContext('./app') }));

test('the splash screen stays until the log is read, and a failed read is tried again', async () => {
  await seedFamily();
  jest.useFakeTimers();
  let failRead;
  jest.spyOn(phone.log, 'open').mockReturnValueOnce(new Promise((_resolve, reject) => (failRead = reject)));
  const { Launch } = await import('./launch');
  render(<Launch />);
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  failRead(new Error('Storage is busy'));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(hide).toHaveBeenCalled();
  expect(screen.getByTestId('log-grid')).toBeTruthy();
});
