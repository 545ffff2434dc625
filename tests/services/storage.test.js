import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from '../../services/storage.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock.js'),
);

const storage = createStorage();

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads written values, and null for a missing key', async () => {
  await storage.multiSet([['contacts', '[]']]);
  await expect(storage.multiGet(['contacts', 'groups'])).resolves.toEqual([
    ['contacts', '[]'],
    ['groups', null],
  ]);
});

it('lists the keys that remain after a removal', async () => {
  await storage.multiSet([
    ['contacts', '[]'],
    ['groups', '[]'],
  ]);
  await storage.multiRemove(['contacts']);
  await expect(storage.getAllKeys()).resolves.toEqual(['groups']);
});

it('does not pass an empty array to multiSet', async () => {
  await storage.multiSet([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

it.each([
  ['getAllKeys', undefined],
  ['multiGet', ['contacts']],
  ['multiSet', [['contacts', '[]']]],
  ['multiRemove', ['contacts']],
])('rejects when %s fails', async (methodName, argument) => {
  AsyncStorage[methodName].mockRejectedValueOnce(new Error('Disk I/O error'));
  await expect(storage[methodName](argument)).rejects.toThrow('Disk I/O error');
});
