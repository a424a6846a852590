import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from './device/random';
import { tabs } from './device/tabs';
import { createStore } from './store/createStore.js';

/** The family's record on this device. */
export const store = createStore({ storage: createAsyncStorage('care-record'), newId: randomUUID, tabs });
