import type { Question, SurveyDefinition } from "@cairnfield/form-engine";
import { describe, expect, test } from "vitest";
import { DomainRegistry, MAX_DOMAIN_CHOICE_COUNT } from "../src/modules/exports/gis/domains.ts";
import { buildTestDataset } from "./support/datasets.ts";
import { buildDefinition, buildQuestion } from "./support/factories.ts";

describe("DomainRegistry", () => {
  const SPECIES = buildQuestion("species", { type: "select_one", choiceListId: "trees" });

  function buildVersion(questions: Question[], values: string[]): SurveyDefinition {
    const items = values.map((value) => ({ value, labels: { en: value.toUpperCase() } }));
    return buildDefinition({ questions, choiceLists: [{ id: "trees", items }] });
  }

  function findDomains(...versions: SurveyDefinition[]): unknown[] {
    const dataset = buildTestDataset(...versions);
    const registry = new DomainRegistry(dataset);
    return dataset.rootTable.questions.map((question) => registry.findDomain(question));
  }

  test("includes the choices of every version", () => {
    const domains = findDomains(buildVersion([SPECIES], ["elm"]), buildVersion([SPECIES], ["oak"]));

    expect(domains).toEqual([
      {
        name: "trees",
        choices: [
          { value: "oak", label: "OAK" },
          { value: "elm", label: "ELM" },
        ],
      },
    ]);
  });

  test("shares a domain between questions with one list", () => {
    const domains = findDomains(buildVersion([SPECIES, { ...SPECIES, id: "other", name: "other" }], ["oak"]));

    expect(domains).toMatchObject([{ name: "trees" }, { name: "trees" }]);
  });

  test("has none for a question that was once free text", () => {
    const domains = findDomains(
      buildVersion([buildQuestion("species")], ["oak"]),
      buildVersion([SPECIES], ["oak"]),
    );

    expect(domains).toEqual([undefined]);
  });

  test("has none for a list of over MAX_DOMAIN_CHOICE_COUNT choices", () => {
    const values = Array.from({ length: MAX_DOMAIN_CHOICE_COUNT + 1 }, (_, index) => `tree${index}`);

    expect(findDomains(buildVersion([SPECIES], values))).toEqual([undefined]);
  });
});
