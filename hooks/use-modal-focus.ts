import { useEffect, useRef, type RefObject } from "react";
import type { TextInput } from "react-native";
import { motion } from "@/constants/design-tokens";

/** Focuses the field after a modal's transition: Android opens no keyboard while a window opens or closes. */
export function useModalFocus(shouldFocus: boolean): RefObject<TextInput | null> {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!shouldFocus) return undefined;
    const timerId = setTimeout(() => input.current?.focus(), motion.slideDurationMs);
    return () => clearTimeout(timerId);
  }, [shouldFocus]);
  return input;
}
