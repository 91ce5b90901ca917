import type { Answers, RepeatRow } from "@cairnfield/form-engine";
import type { Faker } from "@faker-js/faker";
import { addDays, format } from "date-fns";
import { pickStreetLocation, pickWeighted, pickWorkingTime, type DemoResponse } from "./demo-response";
import { drawSignature, drawTreePhoto } from "./pictures";

const RESPONSE_COUNT = 260;
const SPECIES_WEIGHTS = {
  alder: 22,
  plane: 18,
  lime: 13,
  maple: 11,
  birch: 9,
  ash: 7,
  rowan: 5,
  oak: 4,
  other: 3,
};
const CONDITION_WEIGHTS = { excellent: 22, good: 40, fair: 22, poor: 10, dangerous: 3, dead: 3 };
const LEAF_RATIOS = { excellent: 1, good: 0.9, fair: 0.6, poor: 0.3, dangerous: 0.15, dead: 0 };
const REMARKS = [
  "Roots are lifting the pavement.",
  "Telephone cable runs through the crown.",
  "Nest in the upper fork.\nDo not prune before September.",
  "Bark damaged by parked cars.",
  "Resident asked for the low branch to be removed.",
  "Stake and tie can come off.",
];

/** A sum of two draws, so that middling sizes are the most frequent. */
function pickPitSizeM(faker: Faker, minDecimeters: number): number {
  return (minDecimeters + faker.number.int(minDecimeters) + faker.number.int(minDecimeters)) / 10;
}

function buildStem(faker: Faker, age: number, isHealthy: boolean): RepeatRow {
  const diameter = Math.ceil(age * faker.number.float({ min: 0.7, max: 1.3 }));
  const height = Number((2 + Math.sqrt(diameter) * faker.number.float({ min: 1.2, max: 1.8 })).toFixed(1));
  const decay = isHealthy ? "none" : pickWeighted(faker, { none: 2, slight: 5, severe: 2 });
  return { id: faker.string.uuid(), answers: { diameter, height, decay } };
}

function buildWorkAnswers(faker: Faker, condition: string, inspectedAt: Date): Answers {
  const workTypes = faker.helpers.arrayElements(["prune", "deadwood", "widen_pit", "pests"], {
    min: 1,
    max: 2,
  });
  return {
    needs_work: "yes",
    work_types: condition === "dead" ? ["fell"] : workTypes,
    work_deadline: format(addDays(inspectedAt, condition === "dangerous" ? 2 : 42), "yyyy-MM-dd"),
  };
}

function buildAnswers(faker: Faker, condition: string, inspectedAt: Date, index: number): Answers {
  const isHealthy = condition === "excellent" || condition === "good";
  const age = faker.number.int({ min: 2, max: 40 }) + faker.number.int(35);
  const stemCount = Number(pickWeighted(faker, { 1: 7, 2: 2, 3: 1 }));
  return {
    species: pickWeighted(faker, SPECIES_WEIGHTS),
    inspection_date: format(inspectedAt, "yyyy-MM-dd"),
    condition,
    pit_length: pickPitSizeM(faker, 8),
    pit_width: pickPitSizeM(faker, 5),
    age,
    pit_surface: pickWeighted(faker, { soil: 5, grass: 4, grille: 2, resin: 1 }),
    location: pickStreetLocation(faker).location,
    stems: Array.from({ length: stemCount }, () => buildStem(faker, age, isHealthy)),
    ...(isHealthy ? { needs_work: "no" } : buildWorkAnswers(faker, condition, inspectedAt)),
    ...(faker.datatype.boolean(0.25) && { remarks: faker.helpers.arrayElement(REMARKS) }),
    tag_code: String(3800 + index).padStart(6, "0"),
  };
}

export async function buildStreetTreeResponses(faker: Faker): Promise<DemoResponse[]> {
  const signature = await drawSignature(faker);
  const photosByCondition = new Map<string, Buffer>();
  for (const [condition, leafRatio] of Object.entries(LEAF_RATIOS)) {
    photosByCondition.set(condition, await drawTreePhoto(faker, leafRatio));
  }
  return Array.from({ length: RESPONSE_COUNT }, (_, index) => {
    const submittedAt = pickWorkingTime(faker);
    const condition = pickWeighted(faker, CONDITION_WEIGHTS);
    const content = photosByCondition.get(condition) ?? Buffer.alloc(0);
    return {
      submittedAt,
      answers: buildAnswers(faker, condition, submittedAt, index),
      files: [
        {
          questionName: "tree_photo",
          kind: "photo",
          mime: "image/jpeg",
          content,
          isMissing: index % 40 === 1,
        },
        { questionName: "signature", kind: "signature", mime: "image/png", content: signature },
      ],
      correction: index % 12 === 0 ? { pit_length: 2.5 } : undefined,
    };
  });
}
