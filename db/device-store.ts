import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './key-value-store';

/** On a phone only one copy of the app runs, so the store is ours. */
export const claimDeviceStore = async (): Promise<KeyValueStore> => AsyncStorage;
