import { nativeKeyValueStore } from './key-value-store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

it('returns values in the order of the keys, with null for a missing one', async () => {
  await nativeKeyValueStore.setMany([
    ['first', '1'],
    ['second', '2'],
  ]);

  const values = await nativeKeyValueStore.getMany(['second', 'none', 'first']);

  expect(values).toEqual(['2', null, '1']);
});
