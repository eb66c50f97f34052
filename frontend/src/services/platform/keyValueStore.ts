import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../types/services';

export function createKeyValueStore(): KeyValueStore {
  return AsyncStorage;
}
