import type { ReactNode } from "react";
import { SurveyTab } from "~/features/survey/survey-tab";

export function OverviewPage(): ReactNode {
  return <SurveyTab>{null}</SurveyTab>;
}
