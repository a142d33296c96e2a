import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../types/platform';

export function createKeyValueStore(): KeyValueStore {
  return AsyncStorage;
}
