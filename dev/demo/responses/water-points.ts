import type { Answers, RepeatRow } from "@cairnfield/form-engine";
import type { Faker } from "@faker-js/faker";
import { formatISO } from "date-fns";
import { pickStreetLocation, pickWorkingTime, type DemoResponse } from "./demo-response";

const RESPONSE_COUNT = 40;
const READING_RANGES = { ph: { min: 6.6, max: 8.2 }, turbidity: { min: 0.1, max: 3.5 } };

function buildSample(faker: Faker, takenAt: Date): RepeatRow {
  const readings = Object.entries(READING_RANGES).map(([parameter, range]) => ({
    id: faker.string.uuid(),
    answers: { parameter, reading: faker.number.float({ ...range, fractionDigits: 1 }) },
  }));
  const answers = {
    bottle_code: `0${faker.string.numeric(7)}`,
    taken_at: formatISO(takenAt),
    temperature: faker.number.int({ min: -2, max: 14 }),
    readings,
  };
  return { id: faker.string.uuid(), answers };
}

function buildFlowAnswers(faker: Faker, inspectedAt: Date): Answers {
  return {
    is_flowing: "yes",
    volume: 5,
    fill_time: faker.number.int({ min: 14, max: 70 }),
    chlorine: faker.number.int({ min: 1, max: 9 }) / 10,
    samples: faker.helpers.multiple(() => buildSample(faker, inspectedAt), { count: { min: 1, max: 2 } }),
  };
}

export function buildWaterPointResponses(faker: Faker): DemoResponse[] {
  return Array.from({ length: RESPONSE_COUNT }, () => {
    const submittedAt = pickWorkingTime(faker);
    const { street, location } = pickStreetLocation(faker);
    const answers = {
      site_name: `${street} ${faker.helpers.arrayElement(["fountain", "standpipe", "tap"])}`,
      ...(faker.datatype.boolean(0.8) && { location }),
      ...(faker.datatype.boolean(0.85)
        ? buildFlowAnswers(faker, submittedAt)
        : { is_flowing: "no", faults: faker.helpers.arrayElements(["leak", "tap", "drain"]) }),
    };
    return { submittedAt, answers, files: [] };
  });
}
