import { createWallClockDate, formatDate, formatDatetime, parseDayCount } from "../../utils/calendar.ts";
import type { FunctionDefinition, FunctionTable } from "./function-definition.ts";

// Always English: a calculation must give the same text on every phone and on the server.
const MONTH_NAMES = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];
const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, "0");
}

const FORMATTERS_BY_DIRECTIVE: Record<string, (date: Date) => string | undefined> = {
  "%Y": (date) => padNumber(date.getUTCFullYear(), 4),
  "%y": (date) => padNumber(date.getUTCFullYear() % 100, 2),
  "%m": (date) => padNumber(date.getUTCMonth() + 1, 2),
  "%n": (date) => String(date.getUTCMonth() + 1),
  "%b": (date) => MONTH_NAMES[date.getUTCMonth()],
  "%d": (date) => padNumber(date.getUTCDate(), 2),
  "%e": (date) => String(date.getUTCDate()),
  "%a": (date) => WEEKDAY_NAMES[date.getUTCDay()],
  "%H": (date) => padNumber(date.getUTCHours(), 2),
  "%h": (date) => String(date.getUTCHours()),
  "%M": (date) => padNumber(date.getUTCMinutes(), 2),
  "%S": (date) => padNumber(date.getUTCSeconds(), 2),
  "%3": (date) => padNumber(date.getUTCMilliseconds(), 3),
};

const FORMAT_FUNCTION: FunctionDefinition = {
  arity: [2, 2],
  evaluate: (args) => {
    const date = createWallClockDate(args.getNumber(0));
    if (!date) return "";
    return args
      .getText(1)
      .replace(/%./g, (directive) => FORMATTERS_BY_DIRECTIVE[directive]?.(date) ?? directive);
  },
};

export const DATE_FUNCTIONS: FunctionTable = {
  today: {
    arity: [0, 0],
    readsContext: true,
    evaluate: (_args, { context, utcOffsetMinutes }) =>
      formatDate(parseDayCount(context.now, utcOffsetMinutes)),
  },
  now: { arity: [0, 0], readsContext: true, isVolatile: true, evaluate: (_args, { context }) => context.now },
  date: { arity: [1, 1], evaluate: (args) => formatDate(args.getNumber(0)) },
  "date-time": {
    arity: [1, 1],
    evaluate: (args, { utcOffsetMinutes }) => formatDatetime(args.getNumber(0), utcOffsetMinutes),
  },
  "decimal-date-time": { arity: [1, 1], evaluate: (args) => args.getNumber(0) },
  "decimal-time": {
    arity: [1, 1],
    evaluate: (args) => {
      const dayCount = args.getNumber(0);
      return dayCount - Math.floor(dayCount);
    },
  },
  "format-date": FORMAT_FUNCTION,
  "format-date-time": FORMAT_FUNCTION,
};
