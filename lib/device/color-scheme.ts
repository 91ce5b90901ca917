import { Appearance } from "react-native";

/** Themes the keyboard, dialogs and system bars. `useColorScheme` then reports the override too. */
export type SetColorScheme = (scheme: "light" | "dark" | "system") => void;

export const setNativeColorScheme: SetColorScheme = (scheme) => {
  Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);
};
