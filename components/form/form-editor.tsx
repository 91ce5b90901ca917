import { describeErrorWithLabel } from "@cairnfield/form-text";
import { createRef, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { Screen } from "@/components/shared/screen";
import { motion } from "@/constants/design-tokens";
import { RefusalContext, type Refusal } from "@/contexts/refusal-context";
import { useDeviceServices } from "@/contexts/services-context";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useFormBackAction } from "@/hooks/use-form-back-action";
import { useFormNavigation } from "@/hooks/use-form-navigation";
import { useAppDispatch } from "@/hooks/use-store";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { useToast } from "@/hooks/use-toast";
import { discardForm, finishFormAsDraft, finishFormWithoutSaving, submitForm } from "@/store/form-thunks";
import { FormFooter } from "./form-footer";
import { FormHeader } from "./form-header";
import { FormPage } from "./form-page";
import { FormSheet, type FormSheetName } from "./form-sheet";

interface FormEditorProps {
  onClose: () => void;
  onSubmitted: (responseId: string) => void;
}

export function FormEditor({ onClose, onSubmitted }: FormEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const survey = useCompiledSurvey();
  const language = useFormLanguage();
  const { haptics, clock, moveScreenReaderFocus } = useDeviceServices();
  const { showToast, showError } = useToast();
  const navigation = useFormNavigation();
  const [sheetName, setSheetName] = useState<FormSheetName | null>(null);
  const [refusal, setRefusal] = useState<Refusal>();

  useFormBackAction(navigation, (blocker) => {
    if (blocker === "unsaved") setSheetName("confirmLeave");
    if (blocker === "needs_resubmit") setSheetName("confirmKeepDraft");
  });

  // A parent's effect runs last, so the announcement of the new page does not cut this one off.
  useEffect(() => {
    if (!refusal) return undefined;
    const { announcement, errorRef } = refusal;
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
    // A screen reader cannot focus a view that is still fading in.
    return clock.startTimer(() => {
      if (errorRef.current) moveScreenReaderFocus(errorRef.current);
    }, motion.slideDurationMs);
  }, [refusal, clock, moveScreenReaderFocus]);

  function openSheet(name: FormSheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  async function submitResponse(): Promise<void> {
    const result = await dispatch(submitForm());
    if (result?.status === "queued") {
      haptics.playFeedback("success");
      onSubmitted(result.responseId);
    } else if (result?.status === "invalid") {
      haptics.playFeedback("error");
      const { formState, firstError } = result;
      const message = t("form.notSubmitted", {
        reason: describeErrorWithLabel({ t, survey, formState, language }, firstError),
      });
      // While the keyboard hides, the scroll view restores its offset and would undo the scroll to the error.
      await KeyboardController.dismiss();
      // An error of the whole response or of an unlabelled calculation is on no page.
      if (navigation.showQuestion(firstError.path))
        setRefusal({ path: firstError.path, errorRef: createRef(), announcement: message });
      else showToast("error", message);
    }
  }

  async function saveDraftAndClose(): Promise<void> {
    await dispatch(finishFormAsDraft());
    showToast("success", t("form.draftSaved"));
    onClose();
  }

  function handleNext(): void {
    if (!navigation.blockerPath) {
      navigation.goToNextPage();
      return;
    }
    haptics.playFeedback("error");
    navigation.showQuestion(navigation.blockerPath);
    setRefusal({ path: navigation.blockerPath, errorRef: createRef() });
    showToast("error", t("form.blockingNote"));
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    submitResponse().catch(showError);
  }

  return (
    <Screen>
      <FormHeader
        backLabel={t(navigation.openRow ? "repeat.closeRow" : "form.close")}
        onBack={onClose}
        onOpenLanguages={() => openSheet("languages")}
        onOpenMenu={() => openSheet("menu")}
      />
      <RefusalContext value={refusal}>
        <FormPage navigation={navigation} />
      </RefusalContext>
      {navigation.page && <FormFooter navigation={navigation} onNext={handleNext} onSubmit={handleSubmit} />}
      {sheetName && (
        <FormSheet
          name={sheetName}
          onChangeSheet={setSheetName}
          onGoToQuestion={navigation.showQuestion}
          onSaveDraft={() => void saveDraftAndClose().catch(showError)}
          onSubmit={handleSubmit}
          onDiscard={() => void dispatch(discardForm()).then(onClose, showError)}
          onConfirmLeave={() => void dispatch(finishFormWithoutSaving()).then(onClose, showError)}
        />
      )}
    </Screen>
  );
}
