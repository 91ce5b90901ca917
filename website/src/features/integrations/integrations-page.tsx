import type { ReactNode } from "react";
import { SurveyTab } from "~/features/survey/survey-tab";

export function IntegrationsPage(): ReactNode {
  return <SurveyTab>{null}</SurveyTab>;
}
