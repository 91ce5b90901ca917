import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pill } from "@/components/ui/pill";
import type { CountsByStatus } from "@/lib/services/response-counts";
import { STATUS_APPEARANCE } from "./status-appearance";

const PILL_STATUSES = ["draft", "outbox", "failed"] as const;

interface CountPillsProps {
  counts: CountsByStatus;
}

/** One pill for each kind of unsent work that exists. */
export function CountPills({ counts }: CountPillsProps): ReactNode {
  const { t } = useTranslation();
  return PILL_STATUSES.filter((status) => counts[status] > 0).map((status) => (
    <Pill
      key={status}
      {...STATUS_APPEARANCE[status]}
      label={t(`responses.count.${status}`, { count: counts[status] })}
    />
  ));
}
