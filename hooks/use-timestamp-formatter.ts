import { differenceInCalendarDays } from "date-fns";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "./use-current-time";

const REFRESH_INTERVAL_MS = 60_000;

/** Returns a function that formats an ISO 8601 instant as "Today, 9:41", "Yesterday, 16:20" or in full. */
export function useTimestampFormatter(): (timestamp: string) => string {
  const { t } = useTranslation();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  return (timestamp) => {
    const date = new Date(timestamp);
    const ageInDays = differenceInCalendarDays(currentTime, date);
    if (ageInDays === 0) return t("dates.todayAt", { date });
    return t(ageInDays === 1 ? "dates.yesterdayAt" : "dates.dateAt", { date });
  };
}
