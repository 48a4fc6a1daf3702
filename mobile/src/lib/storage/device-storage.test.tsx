import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceStorage } from './device-storage';

beforeEach(() => AsyncStorage.clear());

test("it lists and reads the log's values and no others, in the order asked for", async () => {
  await AsyncStorage.setItem('entitlement', 'premium');
  await deviceStorage.write(Object.entries({ a: '1', b: '2', c: '3' }));
  await deviceStorage.write([['b', null]]);
  expect(await deviceStorage.open()).toEqual(['a', 'c']);
  const multiGet = AsyncStorage.multiGet.getMockImplementation();
  AsyncStorage.multiGet.mockImplementationOnce(async (keys) => (await multiGet(keys)).reverse());
  expect(await deviceStorage.read(['c', 'b', 'entitlement', 'a'])).toEqual(['3', null, null, '1']);
});

test('nothing is written after a write that fails', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(deviceStorage.write(Object.entries({ a: '1', b: '2' }))).rejects.toThrow('full');
  expect(await deviceStorage.open()).toEqual([]);
});
