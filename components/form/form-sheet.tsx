import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/components/shared/confirmation";
import { BottomSheet } from "@/components/ui/bottom-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceCard } from "@/components/ui/choice-card";
import { useCompiledSurvey } from "@/contexts/survey-context";
import { useAppDispatch } from "@/hooks/use-store";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { useToast } from "@/hooks/use-toast";
import { getLanguageName } from "@/lib/i18n/languages";
import { changeFormLanguage } from "@/store/form-thunks";
import { FormMenu } from "./form-menu";
import { PageIndex } from "./page-index";

export type FormSheetName = "menu" | "languages" | "pageIndex" | "confirmDiscard" | "confirmLeave";

interface FormSheetProps {
  name: FormSheetName;
  onChangeSheet: (name: FormSheetName | null) => void;
  onGoToPage: (pageIndex: number, questionName: string) => void;
  onSaveDraft: () => void;
  onSubmit: () => void;
  onDiscard: () => void;
  onLeaveUnsaved: () => void;
}

/** Every branch returns a `BottomSheet`, so that moving between them keeps one modal mounted. */
export function FormSheet({
  name,
  onChangeSheet,
  onGoToPage,
  onSaveDraft,
  onSubmit,
  onDiscard,
  onLeaveUnsaved,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { definition } = useCompiledSurvey();
  const currentLanguage = useFormLanguage();

  function closeSheet(): void {
    onChangeSheet(null);
  }

  function closeAndRun(action: () => void): void {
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
              saveDraft: () => closeAndRun(onSaveDraft),
              goToQuestion: () => onChangeSheet("pageIndex"),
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
              label={getLanguageName(language)}
              isSelected={language === currentLanguage}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </BottomSheet>
      );
    case "pageIndex":
      return (
        <BottomSheet title={t("form.actions.goToQuestion")} isFullHeight onClose={closeSheet}>
          <PageIndex
            onSelect={(pageIndex, questionName) => closeAndRun(() => onGoToPage(pageIndex, questionName))}
          />
          <Button
            label={t("form.submitNow")}
            icon="checkmark-circle-outline"
            variant="tonal"
            onPress={() => closeAndRun(onSubmit)}
          />
        </BottomSheet>
      );
    case "confirmDiscard":
    case "confirmLeave":
      return (
        <BottomSheet onClose={closeSheet}>
          <Confirmation
            title={t(`form.${name}.title`)}
            message={t(`form.${name}.message`)}
            cancelLabel={t("form.keepEditing")}
            confirmLabel={t(`form.${name}.confirm`)}
            confirmIcon={name === "confirmDiscard" ? "trash-outline" : "exit-outline"}
            onCancel={closeSheet}
            onConfirm={() => closeAndRun(name === "confirmDiscard" ? onDiscard : onLeaveUnsaved)}
          />
        </BottomSheet>
      );
  }
}
