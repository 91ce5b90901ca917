import { useFocusEffect, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { selectLeaveBlocker, type LeaveBlocker } from "@/store/form-slice";
import { prepareToLeaveForm } from "@/store/form-thunks";
import type { FormNavigation } from "./use-form-navigation";
import { useAppDispatch, useAppSelector, useAppStore } from "./use-store";
import { useToast } from "./use-toast";

/**
 * The header's button, the iOS back swipe and Android's back button close an open row, or else save the form
 * and leave it. Android's button first steps back through the pages.
 */
export function useFormBackAction(
  { openRow, hasPreviousPage, closeRow, goToPreviousPage }: FormNavigation,
  onBlocked: (blocker: LeaveBlocker) => void,
): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { showError } = useToast();
  const hasBlocker = useAppSelector((state) => selectLeaveBlocker(state) !== undefined);
  const isEditingRow = useAppSelector((state) => state.form.phase === "editing") && openRow !== undefined;

  usePreventRemove(hasBlocker || isEditingRow, ({ data }) => {
    // Read from the store, because Submit and Discard navigate before React has rendered their new phase.
    const { phase } = store.getState().form;
    if (openRow && phase === "editing") {
      closeRow();
      return;
    }
    dispatch(prepareToLeaveForm()).then((blocker) => {
      if (blocker) onBlocked(blocker);
      // After a double tap the first action has already closed the form.
      else if (navigation.isFocused()) navigation.dispatch(data.action);
    }, showError);
  });

  const handlesHardwareBack = Platform.OS === "android" && hasPreviousPage && !openRow;
  useFocusEffect(
    useCallback(() => {
      if (!handlesHardwareBack) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        goToPreviousPage();
        return true;
      });
      return () => subscription.remove();
    }, [handlesHardwareBack, goToPreviousPage]),
  );
}
