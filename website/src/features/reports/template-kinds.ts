import type { IconType } from "react-icons";
import { IoBarChartOutline, IoDocumentTextOutline } from "react-icons/io5";
import type { ReportTemplate, TemplateKind } from "~/api/reports";

export const TEMPLATE_KINDS: TemplateKind[] = ["response", "summary"];

export const KIND_DESCRIPTIONS: Record<TemplateKind, { label: string; summary: string; icon: IconType }> = {
  response: {
    label: "One response",
    summary: "A document for each response, with its answers, photos and map.",
    icon: IoDocumentTextOutline,
  },
  summary: {
    label: "Summary",
    summary: "One document for many responses, with totals and each question’s results.",
    icon: IoBarChartOutline,
  },
};

export type TemplateOption = Pick<ReportTemplate, "id" | "name" | "kind">;

/** The server generates these from the survey. */
export const STARTER_TEMPLATES: [TemplateOption, TemplateOption] = [
  { id: "starter_response", name: "Starter report", kind: "response" },
  { id: "starter_summary", name: "Starter summary", kind: "summary" },
];

export function listTemplateOptions(templates: ReportTemplate[] = []): TemplateOption[] {
  return [...templates, ...STARTER_TEMPLATES];
}
