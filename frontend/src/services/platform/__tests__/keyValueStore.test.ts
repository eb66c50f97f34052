import { createKeyValueStore } from '../keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('stores values in AsyncStorage, shared between instances', async () => {
  await createKeyValueStore().setItem('title', 'Họp kho');

  expect(await createKeyValueStore().multiGet(['title', 'missing'])).toEqual([
    ['title', 'Họp kho'],
    ['missing', null],
  ]);
});
