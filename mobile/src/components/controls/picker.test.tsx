import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { uses12HourClock } from '@/lib/clock-style';
import { DateField } from './date-field';
import { DateTimeField } from './date-time-field';
import { TimeField } from './time-field';

jest.mock('@/lib/clock-style', () => ({ uses12HourClock: jest.fn(() => false) }));

const android = Platform.OS === 'android';

/** What the system's picker was given: as a dialog on Android, and as a view on iOS. */
function systemPicker(label) {
  if (!android) return DateTimePicker.mock.calls.findLast(([props]) => props.accessibilityLabel === label)[0];
  fireEvent.press(screen.getByRole('button', { name: label }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

const INSTANT = new Date(2026, 5, 10, 20, 30, 42, 123).getTime();

test('a date and a time are picked apart, and each keeps the other', () => {
  const onChange = jest.fn();
  render(<DateTimeField label="When" value={INSTANT} max={INSTANT} onChange={onChange} />);
  const date = systemPicker('Date');
  expect(date).toMatchObject({ mode: 'date', maximumDate: new Date(2026, 5, 10, 23, 59, 59, 999) });
  date.onValueChange({}, new Date(2026, 5, 8));
  expect(onChange).toHaveBeenLastCalledWith(new Date(2026, 5, 8, 20, 30, 42, 123).getTime());

  systemPicker('Time').onValueChange({}, new Date('2030-01-01T07:05Z'));
  expect(onChange).toHaveBeenLastCalledWith(new Date(2026, 5, 10, 7, 5).getTime());
});

test('confirming the time that was offered keeps the exact instant', () => {
  const onChange = jest.fn();
  render(<DateTimeField label="When" value={INSTANT} onChange={onChange} />);
  const time = systemPicker('Time');
  time.onValueChange({}, time.value);
  expect(onChange).toHaveBeenLastCalledWith(INSTANT);
});

test("what the system's picker shows does not depend on the zone's past offsets", () => {
  render(<DateTimeField label="When" value={INSTANT} onChange={jest.fn()} />);
  expect(systemPicker('Time')).toMatchObject({ timeZoneName: 'GMT', value: new Date('2001-01-15T20:30Z') });
  expect(systemPicker('Date')).toMatchObject({ timeZoneName: undefined, value: new Date(2026, 5, 10, 12) });
});

test('an empty date can be set', () => {
  const onChange = jest.fn();
  render(<DateField label="Birth date" value={null} onChange={onChange} />);
  if (android) systemPicker('Birth date').onValueChange({}, new Date(2026, 2, 1));
  else fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
  expect(onChange).toHaveBeenCalledWith(android ? '2026-03-01' : expect.stringMatching(/^\d{4}-\d\d-\d\d$/));
});

if (android) {
  test.each([
    [false, '22:00'],
    [true, '10:00 PM'],
  ])("the field and the dialog follow the phone's clock (12-hour: %s)", (hour12, text) => {
    uses12HourClock.mockReturnValue(hour12);
    render(<TimeField label="Night starts" value="22:00" onChange={jest.fn()} />);
    expect(screen.getByText(text)).toBeTruthy();
    expect(systemPicker('Night starts').is24Hour).toBe(!hour12);
  });
}
