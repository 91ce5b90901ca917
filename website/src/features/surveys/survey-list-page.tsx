import type { ReactNode } from "react";

export function SurveyListPage(): ReactNode {
  return null;
}
