import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { RequestError } from "@/lib/api/request-failure";
import { useFailureText } from "./use-failure-text";

interface ToastActions {
  showToast: typeof showToast;
  /** Reports a rejected action in the user's words. */
  showError: (error: unknown) => void;
}

function showToast(type: "success" | "error", message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): ToastActions {
  const { t } = useTranslation();
  const describeFailure = useFailureText();
  return {
    showToast,
    showError: (error) => {
      if (error instanceof RequestError) {
        showToast("error", describeFailure(error.failure));
      } else {
        console.warn("a user action failed locally", error);
        showToast("error", t("errors.storage"));
      }
    },
  };
}
