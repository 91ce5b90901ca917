import { DateTime } from "luxon";
import type { ValueCount } from "./answer-queries.ts";
import { sumCounts } from "./counts.ts";
import type { PeriodSummary } from "./schemas.ts";

const MAX_BIN_COUNT = 12;
const FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
// A later date has five digits in its year, and no longer compares as text.
const LAST_DATE = DateTime.utc(9999, 12, 31);

interface BinSize {
  unit: PeriodSummary["unit"];
  unitCount: number;
}

/** Narrowest first. The last of each kind spans every value in `MAX_BIN_COUNT` bins. */
const BIN_SIZES: Record<keyof typeof FORMATS, BinSize[]> = {
  time: [1, 2].map((unitCount) => ({ unit: "hour", unitCount })),
  date: [
    ...(["day", "week", "month", "quarter"] as const).map((unit) => ({ unit, unitCount: 1 })),
    ...[1, 2, 5, 10, 20, 50, 100, 1000].map((unitCount): BinSize => ({ unit: "year", unitCount })),
  ],
};

function getBinStart(time: DateTime, { unit, unitCount }: BinSize): DateTime {
  const start = time.startOf(unit);
  return unit === "hour" || unit === "year" ? start.minus({ [unit]: start[unit] % unitCount }) : start;
}

/** Undefined if more than `MAX_BIN_COUNT` bins are needed. */
function listBinStarts(earliest: DateTime, latest: DateTime, size: BinSize): DateTime[] | undefined {
  const starts: DateTime[] = [];
  const step = { [size.unit]: size.unitCount };
  for (let start = getBinStart(earliest, size); start <= latest; start = start.plus(step)) {
    if (starts.length === MAX_BIN_COUNT) return undefined;
    starts.push(start);
  }
  return starts;
}

/** Groups dates or times, of which there is at least one, by the narrowest calendar period that fits. */
export function buildPeriodBins(
  kind: keyof typeof FORMATS,
  values: ValueCount[],
): Pick<PeriodSummary, "earliest" | "latest" | "unit" | "bins"> {
  const texts = values.map(({ value }) => value);
  const earliest = texts.reduce((left, right) => (left < right ? left : right));
  const latest = texts.reduce((left, right) => (left > right ? left : right));
  // Any date serves for a time, provided that it is the same for both.
  const parseText = (text: string): DateTime =>
    DateTime.fromISO(kind === "time" ? `2000-01-01T${text}` : text, { zone: "utc" });

  for (const size of BIN_SIZES[kind]) {
    const bins = listBinStarts(parseText(earliest), parseText(latest), size)?.map((start) => {
      const first = start.toFormat(FORMATS[kind]);
      const end = start.plus({ [size.unit]: size.unitCount }).minus({ minutes: 1 });
      const last = DateTime.min(end, LAST_DATE).toFormat(FORMATS[kind]);
      return { first, last, count: sumCounts(values.filter(({ value }) => value >= first && value <= last)) };
    });
    if (bins) return { earliest, latest, unit: size.unit, bins };
  }
  throw new Error(`no bin size spans the ${kind} answers from ${earliest} to ${latest}`);
}
