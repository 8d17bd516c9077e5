import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '@/di';

export const storage: KeyValueStorage = createAsyncStorage('lanyard');
