import { compileSurvey, type SurveyDefinition } from "@cairnfield/form-engine";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { getSurveyMapQuery } from "~/api/surveys";
import { useCurrentUser } from "~/features/auth/session-gate";
import { PublicFormHeader } from "~/features/public-form/brand-header";
import { useSurvey } from "~/features/survey/survey-layout";
import { AppHeader } from "~/features/web-form/preview/app-header";
import { PreviewScreen } from "~/features/web-form/preview/preview-screen";
import { FormProvider } from "~/features/web-form/state/form-context";
import { createFormStore } from "~/features/web-form/state/form-store";

export interface PublishedFormProps {
  /** Read once, on mount. */
  definition: SurveyDefinition;
}

/** A trial response, under the web form's header for a public survey and the app's for any other. */
export function PublishedForm({ definition }: PublishedFormProps): ReactNode {
  const { id, access } = useSurvey();
  const { orgName } = useCurrentUser();
  const { data: surveyMap } = useQuery(getSurveyMapQuery(id));
  const [store] = useState(() =>
    createFormStore({ survey: compileSurvey(definition), language: definition.defaultLang }),
  );
  const header =
    access === "public" ? <PublicFormHeader orgName={orgName} titleElement="h3" /> : <AppHeader />;
  return (
    <FormProvider store={store} surveyMap={surveyMap}>
      <PreviewScreen header={header} />
    </FormProvider>
  );
}
