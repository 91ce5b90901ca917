import { AppState } from "react-native";

export interface AppLifecycle {
  /** Returns a function that removes the listener. */
  addForegroundListener: (listener: (isInForeground: boolean) => void) => () => void;
}

export const nativeAppLifecycle: AppLifecycle = {
  addForegroundListener: (listener) => {
    // iOS can terminate an app from the `inactive` state, so that counts as leaving the foreground.
    const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
    return () => subscription.remove();
  },
};
