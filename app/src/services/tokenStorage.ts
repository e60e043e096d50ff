import * as SecureStore from 'expo-secure-store';

const KEY = 'session.token';
// Background polling reads the token while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, options),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};
