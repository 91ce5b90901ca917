import type { ReactNode } from "react";

export function SurveySettingsPage(): ReactNode {
  return null;
}
