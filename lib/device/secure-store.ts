import * as ExpoSecureStore from "expo-secure-store";

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}

// The default accessibility makes the token unreadable while an iPhone is locked.
const STORE_OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK };

export const expoSecureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, STORE_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, STORE_OPTIONS),
};
