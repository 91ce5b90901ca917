import type { SecureStore } from "@/lib/device/secure-store";

/** Keeps items unencrypted in `storage`. */
export function createFakeSecureStore(
  storage: Pick<Storage, "getItem" | "setItem" | "removeItem">,
): SecureStore {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve().then(() => storage.setItem(key, value)),
    deleteItem: (key) => Promise.resolve().then(() => storage.removeItem(key)),
  };
}
