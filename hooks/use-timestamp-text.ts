import { differenceInCalendarDays } from "date-fns";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "./use-current-time";

const REFRESH_INTERVAL_MS = 60_000;

/** Formats an ISO 8601 instant as "Today, 9:41", "Yesterday, 16:20" or a date and time. */
export function useTimestampText(timestamp: string): string {
  const { t } = useTranslation();
  const date = new Date(timestamp);
  const ageInDays = differenceInCalendarDays(useCurrentTime(REFRESH_INTERVAL_MS), date);
  if (ageInDays === 0) return t("dates.todayAt", { date });
  return t(ageInDays === 1 ? "dates.yesterdayAt" : "dates.dateAt", { date });
}
