import type { TextDirection } from "@cairnfield/form-text";
import { createContext, use } from "react";

/** The direction of the open form's language. The rest of the app is left to right. */
export const TextDirectionContext = createContext<TextDirection>("ltr");

export function useTextDirection(): TextDirection {
  return use(TextDirectionContext);
}
