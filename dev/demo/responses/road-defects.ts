import type { Faker } from "@faker-js/faker";
import { pickStreetLocation, pickWeighted, pickWorkingTime, type DemoResponse } from "./demo-response";

const RESPONSE_COUNT = 90;
const DEFECT_WEIGHTS = { pothole: 9, crack: 5, drain: 4, marking: 3, sign: 2, debris: 2 };

export function buildRoadDefectResponses(faker: Faker): DemoResponse[] {
  return Array.from({ length: RESPONSE_COUNT }, () => {
    const defectType = pickWeighted(faker, DEFECT_WEIGHTS);
    const answers = {
      ...pickStreetLocation(faker),
      defect_type: defectType,
      ...(defectType === "pothole" && { depth: 5 * faker.number.int({ min: 3, max: 18 }) }),
    };
    return { submittedAt: pickWorkingTime(faker), answers, files: [] };
  });
}
