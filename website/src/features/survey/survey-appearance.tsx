import type { ReactNode } from "react";
import {
  IoCheckmarkCircle,
  IoClipboardOutline,
  IoCreateOutline,
  IoFlashOutline,
  IoGlobeOutline,
  IoLockClosed,
  IoTrashOutline,
} from "react-icons/io5";
import type { SurveyOverview } from "~/api/surveys";
import { Pill } from "~/components/pill";

export type SurveyStatus = "published" | "draft" | "closed" | "deleted";

const STATUS_APPEARANCE = {
  published: { label: "Published", tone: "success", icon: IoCheckmarkCircle },
  draft: { label: "Draft", tone: "info", icon: IoCreateOutline },
  closed: { label: "Closed", tone: "neutral", icon: IoLockClosed },
  deleted: { label: "Deleted", tone: "error", icon: IoTrashOutline },
} as const;

export function getSurveyStatus({ deletedAt, isClosed, version }: SurveyOverview): SurveyStatus {
  if (deletedAt !== null) return "deleted";
  if (isClosed) return "closed";
  return version === null ? "draft" : "published";
}

export function StatusPill({ status }: { status: SurveyStatus }): ReactNode {
  const { label, ...pillProps } = STATUS_APPEARANCE[status];
  return <Pill {...pillProps}>{label}</Pill>;
}

export function SurveyIcon({ survey, size = 16 }: { survey: SurveyOverview; size?: number }): ReactNode {
  if (survey.access === "public") return <IoGlobeOutline size={size} aria-hidden />;
  return survey.hasQuickCapture ? (
    <IoFlashOutline size={size} aria-hidden />
  ) : (
    <IoClipboardOutline size={size} aria-hidden />
  );
}
