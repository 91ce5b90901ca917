import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { RequestError } from "@/lib/api/request-failure";
import { useFailureText } from "./use-failure-text";

const MIN_TOAST_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 60;

interface ToastActions {
  showToast: typeof showToast;
  /** Reports a rejected action in the user's words, after `outcome`, a sentence that says what did not happen. */
  showError: (error: unknown, outcome?: string) => void;
}

function showToast(type: "success" | "error", message: string): void {
  const visibilityTime = Math.max(MIN_TOAST_DURATION_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const describeFailure = useFailureText();

  function showError(error: unknown, outcome?: string): void {
    const isRequestError = error instanceof RequestError;
    if (!isRequestError) console.warn("a user action failed locally", error);
    const explanation = isRequestError ? describeFailure(error.failure) : t("errors.storage");
    showToast("error", outcome ? `${outcome} ${explanation}` : explanation);
  }

  return { showToast, showError };
}
