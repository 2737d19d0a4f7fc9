import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '@services/KeyValueStorage';

export const storage: KeyValueStorage = createAsyncStorage('quarterbell');
