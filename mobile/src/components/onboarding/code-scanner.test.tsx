import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { CodeScanner } from './code-scanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

async function open(granted) {
  jest.clearAllMocks();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const props = { onCode: jest.fn(), onUnavailable: jest.fn() };
  render(<CodeScanner {...props} />);
  await waitFor(() => expect(granted ? CameraView : props.onUnavailable).toHaveBeenCalled());
  return props;
}

const see = (data) => act(() => CameraView.mock.lastCall[0].onBarcodeScanned({ data }));

test('a code that the camera reports again and again is used once', async () => {
  const { onCode } = await open(true);
  see('https://potty.example/join?code=K7Q2XM');
  see('puppypottylog://join?code=K7Q2XM');
  expect(onCode.mock.calls).toEqual([['K7Q2XM']]);
});

test('another QR code is pointed out, and scanning goes on', async () => {
  const { onCode } = await open(true);
  see('https://example.com/treats');
  expect(screen.getByText('That QR code is not a family code.')).toBeTruthy();
  see('K7Q2XM');
  expect(onCode.mock.calls).toEqual([['K7Q2XM']]);
});

test('a refused camera is never started, and leads back to typing', async () => {
  const { onUnavailable } = await open(false);
  expect(onUnavailable).toHaveBeenCalledWith(expect.stringContaining('Type the code instead'));
  expect(CameraView).not.toHaveBeenCalled();
});

test('a camera that fails to start leads back to typing', async () => {
  const { onUnavailable } = await open(true);
  CameraView.mock.lastCall[0].onMountError({ message: 'In use' });
  expect(onUnavailable).toHaveBeenCalledWith('The camera could not start. Type the code instead.');
});
