import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Unlike the library's default export, a named database writes a whole
// setMany in one transaction.
export const openKeyValueStore = name => createAsyncStorage(name);
