import type { QuestionPath } from "@cairnfield/form-engine";
import { getSurveyLanguageName } from "@cairnfield/form-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/shared/confirmation";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceCard } from "@/components/ui/choice-card";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { useToast } from "@/hooks/use-toast";
import { selectWorkingResponse } from "@/store/form-slice";
import { changeFormLanguage } from "@/store/form-thunks";
import { FormMenu } from "./form-menu";
import { PageList } from "./page-list";

export type FormSheetName =
  "menu" | "languages" | "pageList" | "confirmDiscard" | "confirmLeave" | "confirmKeepDraft";

interface FormSheetProps {
  name: FormSheetName;
  onChangeSheet: (name: FormSheetName | null) => void;
  onGoToQuestion: (path: QuestionPath) => void;
  onSaveDraft: () => void;
  onSubmit: () => void;
  onDiscard: () => void;
  onConfirmLeave: () => void;
}

/** Every branch returns a `BottomSheet`, so that moving between them keeps one modal mounted. */
export function FormSheet({
  name,
  onChangeSheet,
  onGoToQuestion,
  onSaveDraft,
  onSubmit,
  onDiscard,
  onConfirmLeave,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { definition } = useCompiledSurvey();
  const currentLanguage = useFormLanguage();
  const isWorkingCopy = useAppSelector((state) => selectWorkingResponse(state).identity.remoteId !== null);

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function closeSheetAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  function selectLanguage(language: string): void {
    closeSheet();
    dispatch(changeFormLanguage(language)).catch(showError);
  }

  switch (name) {
    case "menu":
      return (
        <BottomSheet title={t("form.menuTitle")} onClose={closeSheet}>
          <FormMenu
            handlers={{
              saveDraft: () => closeSheetAndRun(onSaveDraft),
              goToQuestion: () => onChangeSheet("pageList"),
              discard: () => onChangeSheet("confirmDiscard"),
            }}
          />
        </BottomSheet>
      );
    case "languages":
      return (
        <BottomSheet title={t("form.language")} onClose={closeSheet}>
          {definition.languages.map((language) => (
            <ChoiceCard
              key={language}
              role="radio"
              label={getSurveyLanguageName(t, definition.languages, language)}
              isSelected={language === currentLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </BottomSheet>
      );
    case "pageList":
      return (
        <BottomSheet title={t("form.actions.goToQuestion")} isFullHeight onClose={closeSheet}>
          <PageList onSelect={(path) => closeSheetAndRun(() => onGoToQuestion(path))} />
          <Button
            label={t("form.submitNow")}
            icon="checkmark-circle-outline"
            variant="tonal"
            onPress={() => closeSheetAndRun(onSubmit)}
          />
        </BottomSheet>
      );
    case "confirmDiscard":
    case "confirmLeave":
    case "confirmKeepDraft": {
      const textKey = name === "confirmDiscard" && isWorkingCopy ? "confirmDiscardEdit" : name;
      return (
        <BottomSheet onClose={closeSheet}>
          <Confirmation
            title={t(`form.${textKey}.title`)}
            message={t(`form.${textKey}.message`)}
            cancelLabel={t("form.keepEditing")}
            confirmLabel={t(`form.${textKey}.confirm`)}
            confirmIcon={name === "confirmDiscard" ? "trash-outline" : "exit-outline"}
            onCancel={closeSheet}
            onConfirm={() => closeSheetAndRun(name === "confirmDiscard" ? onDiscard : onConfirmLeave)}
          />
        </BottomSheet>
      );
    }
  }
}
