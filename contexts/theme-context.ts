import { createContext, use } from "react";
import { lightColorScheme, type ColorScheme } from "@/constants/color-schemes";

export const ThemeContext = createContext(lightColorScheme);

export function useColors(): ColorScheme {
  return use(ThemeContext);
}
