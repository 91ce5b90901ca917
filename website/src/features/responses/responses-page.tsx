import type { ReactNode } from "react";
import { SurveyTab } from "~/features/survey/survey-tab";

export function ResponsesPage(): ReactNode {
  return <SurveyTab>{null}</SurveyTab>;
}
