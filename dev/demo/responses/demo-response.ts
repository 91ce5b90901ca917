import type { Answers, AttachmentKind, Geopoint } from "@cairnfield/form-engine";
import type { Faker } from "@faker-js/faker";
import { setHours, setMinutes, subDays, subMinutes, isWeekend } from "date-fns";
import { TOWN } from "../../fake-tile-source/town";

const PERIOD_DAYS = 50;
const WEEKEND_WORK_PROBABILITY = 0.15;
const MAX_STREET_OFFSET_DEGREES = 0.00007;

interface DemoFile {
  questionName: string;
  kind: AttachmentKind;
  mime: string;
  content: Buffer;
  /** Declared but never uploaded, as when a phone loses its signal. */
  isMissing?: boolean;
}

export interface DemoResponse {
  submittedAt: Date;
  /** Without the answers that name `files`. */
  answers: Answers;
  files: DemoFile[];
  /** The answers that an admin changes afterwards. */
  correction?: Answers;
}

/** A time in working hours, mostly on weekdays, within the last `PERIOD_DAYS`. */
export function pickWorkingTime(faker: Faker): Date {
  const day = subDays(new Date(), faker.number.int(PERIOD_DAYS));
  const time = setMinutes(setHours(day, faker.number.int({ min: 8, max: 16 })), faker.number.int(59));
  const isDayOff = isWeekend(time) && !faker.datatype.boolean(WEEKEND_WORK_PROBABILITY);
  return isDayOff || time > subMinutes(new Date(), 60) ? pickWorkingTime(faker) : time;
}

/** Picks a key with a probability in proportion to its value. */
export function pickWeighted(faker: Faker, weights: Record<string, number>): string {
  return faker.helpers.weightedArrayElement(
    Object.entries(weights).map(([value, weight]) => ({ value, weight })),
  );
}

const STREET_POSITIONS = TOWN.roads.flatMap(({ kind, name, paths }) =>
  name && kind === "residential" ? paths.flat().map((position) => ({ ...position, street: name })) : [],
);

/** A GPS fix beside one of the demo town's streets. */
export function pickStreetLocation(faker: Faker): { street: string; location: Geopoint } {
  const { street, lat, lon } = faker.helpers.arrayElement(STREET_POSITIONS);
  function addOffset(degrees: number): number {
    const offset = faker.number.float({ min: -MAX_STREET_OFFSET_DEGREES, max: MAX_STREET_OFFSET_DEGREES });
    return Number((degrees + offset).toFixed(6));
  }
  const accuracyM = faker.number.float({ min: 2, max: 6.5, fractionDigits: 1 });
  return { street, location: { lat: addOffset(lat), lon: addOffset(lon), accuracyM, source: "gps" } };
}
