import { createContext, use } from "react";
import type { TextDirection } from "@/lib/i18n/text-direction";

/** The direction of the open form's language. The rest of the app is left to right. */
export const TextDirectionContext = createContext<TextDirection>("ltr");

export function useTextDirection(): TextDirection {
  return use(TextDirectionContext);
}
