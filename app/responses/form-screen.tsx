import { getLanguageDirection } from "@cairnfield/form-text";
import { useMemo, type ReactNode } from "react";
import { I18nextProvider, useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/routes";
import { FormEditor } from "@/components/form/form-editor";
import { Screen, ScreenScrollView } from "@/components/shared/screen";
import { ScreenHeader } from "@/components/shared/screen-header";
import { LoadingState, StateMessage } from "@/components/shared/state-message";
import { usePreferences } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";
import { SurveyContext, useCompiledSurvey } from "@/contexts/survey-context";
import { TextDirectionContext } from "@/contexts/text-direction-context";
import { useOpenForm } from "@/hooks/use-open-form";
import { useFormLanguage } from "@/hooks/use-survey-text";
import { createI18n } from "@/lib/i18n/create-i18n";

/** Where the user can choose the survey's language, the form's own buttons and messages follow that choice. */
function FormLanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferredLanguages } = useDeviceServices();
  const formLanguage = useFormLanguage();
  const { definition } = useCompiledSurvey();
  const appLanguage = usePreferences().language;
  const language = definition.languages.length > 1 ? formLanguage : appLanguage;
  const i18n = useMemo(
    () => createI18n(preferredLanguages, [language, appLanguage]),
    [preferredLanguages, language, appLanguage],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <TextDirectionContext value={getLanguageDirection(definition, formLanguage)}>
        {children}
      </TextDirectionContext>
    </I18nextProvider>
  );
}

export function FormScreen({ navigation, route }: ScreenProps<"Form">): ReactNode {
  const { t } = useTranslation();
  const { accountId, surveyId } = route.params;
  const form = useOpenForm(route.params);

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
              action={{ label: t("form.close"), icon: "close", onPress: () => navigation.goBack() }}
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
          onClose={() => navigation.goBack()}
          onSubmitted={(responseId) =>
            navigation.replace("SubmissionResult", { accountId, surveyId, responseId })
          }
        />
      </FormLanguageProvider>
    </SurveyContext>
  );
}
