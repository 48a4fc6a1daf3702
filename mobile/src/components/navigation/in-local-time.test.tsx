import { act, screen } from '@testing-library/react-native';
import { uses12HourClock } from '@/lib/clock-style';
import { phone } from '@/lib/this-phone';
import { renderApp, seedFamily } from '../../../test/render-app';

jest.mock('@/lib/clock-style', () => ({ uses12HourClock: jest.fn(() => false) }));

test('an open tab follows the phone from 24-hour to 12-hour time', async () => {
  const [dog] = await seedFamily();
  await phone.taps.tap({ action: 'meal', dogIds: [dog.id] });
  renderApp('/history');
  expect(await screen.findByTestId('history-row')).toHaveTextContent(/\d$/);
  uses12HourClock.mockReturnValue(true);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByTestId('history-row')).toHaveTextContent(/[AP]M$/);
});
