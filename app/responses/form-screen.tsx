import { usePreventRemove } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { FormEditor } from "@/components/form/form-editor";
import type { FormSheetName } from "@/components/form/form-sheet";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, StateMessage } from "@/components/shared/state-message";
import { useDeviceServices } from "@/contexts/services-context";
import { SurveyContext, useCompiledSurvey } from "@/contexts/survey-context";
import { useOpenForm } from "@/hooks/use-open-form";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { createI18n } from "@/lib/i18n/create-i18n";
import { selectLeaveBlocker } from "@/store/form-slice";
import { prepareToLeaveForm } from "@/store/form-thunks";

/** Where the user can choose the survey's language, the form's own buttons and messages follow that choice. */
function FormLanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferredLanguages } = useDeviceServices();
  const formLanguage = useFormLanguage();
  const language = useCompiledSurvey().definition.languages.length > 1 ? formLanguage : undefined;
  const i18n = useMemo(() => createI18n(preferredLanguages, language), [preferredLanguages, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function FormScreen({ navigation, route }: ScreenProps<"Form">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useOpenForm(route.params);
  const isLeavingBlocked = useAppSelector((state) => selectLeaveBlocker(state) !== undefined);
  const [sheetName, setSheetName] = useState<FormSheetName | null>(null);

  // Covers the header's button, Android's back button and the iOS back swipe.
  usePreventRemove(isLeavingBlocked, ({ data }) => {
    void dispatch(prepareToLeaveForm()).then((blocker) => {
      if (blocker === "unsaved") setSheetName("confirmLeave");
      if (blocker === "needs_resubmit") setSheetName("confirmKeepDraft");
      // After a double tap the first action has already closed the form.
      if (blocker === undefined && navigation.isFocused()) navigation.dispatch(data.action);
    });
  });

  if (form.status !== "open") {
    return (
      <Screen>
        <ScreenHeader onBack={() => navigation.goBack()} />
        <ScreenScrollView>
          {form.status === "loading" ? (
            <LoadingState />
          ) : (
            <StateMessage
              icon="alert-circle-outline"
              tone="warning"
              title={t(`form.unavailable.${form.status}.title`)}
              message={t(`form.unavailable.${form.status}.message`)}
            />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <SurveyContext value={form.survey}>
      <FormLanguageProvider>
        <FormEditor
          sheetName={sheetName}
          onChangeSheet={setSheetName}
          onClose={() => navigation.goBack()}
          onSubmitted={(responseId) =>
            navigation.replace("SubmissionResult", { surveyId: route.params.surveyId, responseId })
          }
        />
      </FormLanguageProvider>
    </SurveyContext>
  );
}
