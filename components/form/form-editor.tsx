import type { ValidationError } from "@cairnfield/form-engine";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { FadeInLeft, FadeInRight } from "react-native-reanimated";
import { Screen } from "@/components/shared/screen";
import { StateMessage } from "@/components/shared/state-message";
import { motion } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useFormPages } from "@/hooks/use-form-pages";
import { useAppDispatch } from "@/hooks/use-store";
import { useToast } from "@/hooks/use-toast";
import { pageChanged } from "@/store/form-slice";
import { discardForm, finishFormAsDraft, finishFormWithoutSaving, submitForm } from "@/store/form-thunks";
import { FormFooter } from "./form-footer";
import { FormHeader } from "./form-header";
import { FormPage } from "./form-page";
import { FormSheet, type FormSheetName } from "./form-sheet";

interface FormEditorProps {
  sheetName: FormSheetName | null;
  onChangeSheet: (name: FormSheetName | null) => void;
  onClose: () => void;
  onSubmitted: (responseId: string) => void;
}

export function FormEditor({ sheetName, onChangeSheet, onClose, onSubmitted }: FormEditorProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useDeviceServices();
  const { showToast, showError } = useToast();
  const { pages, pageIndex } = useFormPages();
  const [isMovingForward, setIsMovingForward] = useState(true);
  const [scrollTargetName, setScrollTargetName] = useState<string>();
  const page = pages[pageIndex];
  const pageTransition = isMovingForward ? FadeInRight : FadeInLeft;

  function goToPage(targetIndex: number, questionName?: string): void {
    const targetPage = pages[targetIndex];
    if (!targetPage) return;
    Keyboard.dismiss();
    setIsMovingForward(targetIndex > pageIndex);
    setScrollTargetName(questionName);
    dispatch(pageChanged(targetPage.name));
  }

  function goToError({ path, code }: ValidationError): void {
    const targetIndex = pages.findIndex((page) => page.questionPaths.some(({ name }) => name === path.name));
    // An error of the whole response, such as its size, belongs to no page.
    if (targetIndex === -1) showToast("error", t(`form.errors.${code}`));
    else goToPage(targetIndex, path.name);
  }

  function openSheet(name: FormSheetName): void {
    Keyboard.dismiss();
    onChangeSheet(name);
  }

  async function submitResponse(): Promise<void> {
    const result = await dispatch(submitForm());
    if (result?.status === "queued") {
      haptics.playFeedback("success");
      onSubmitted(result.responseId);
    } else if (result?.status === "invalid") {
      haptics.playFeedback("error");
      goToError(result.firstError);
    }
  }

  async function saveDraftAndClose(): Promise<void> {
    await dispatch(finishFormAsDraft());
    showToast("success", t("form.draftSaved"));
    onClose();
  }

  function handleSubmit(): void {
    Keyboard.dismiss();
    submitResponse().catch(showError);
  }

  return (
    <Screen>
      <FormHeader
        onClose={onClose}
        onOpenLanguages={() => openSheet("languages")}
        onOpenMenu={() => openSheet("menu")}
      />
      {page ? (
        <Animated.View
          key={page.name}
          entering={pageTransition.duration(motion.slideDurationMs)}
          style={styles.page}
        >
          <FormPage
            page={page}
            scrollTargetName={scrollTargetName}
            onScrolled={() => setScrollTargetName(undefined)}
          />
        </Animated.View>
      ) : (
        <StateMessage
          icon="document-outline"
          title={t("form.empty.title")}
          message={t("form.empty.message")}
        />
      )}
      <FormFooter onGoToPage={goToPage} onSubmit={handleSubmit} />
      {sheetName && (
        <FormSheet
          name={sheetName}
          onChangeSheet={onChangeSheet}
          onGoToPage={goToPage}
          onSaveDraft={() => void saveDraftAndClose().catch(showError)}
          onSubmit={handleSubmit}
          onDiscard={() => void dispatch(discardForm()).then(onClose, showError)}
          onConfirmLeave={() => void dispatch(finishFormWithoutSaving()).then(onClose)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
