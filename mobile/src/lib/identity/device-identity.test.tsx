import * as SecureStore from 'expo-secure-store';
import { deviceIdentity } from './device-identity';

test('the token is kept where a locked phone can still read it, until it is forgotten', async () => {
  await deviceIdentity.write('secret');
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  expect(await deviceIdentity.read()).toBe('secret');
  await deviceIdentity.forget();
  expect(await deviceIdentity.read()).toBeNull();
});

test('a read that fails is an error, not a missing token', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(deviceIdentity.read()).rejects.toThrow('not allowed');
});
