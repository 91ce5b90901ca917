import type { Dataset, DatasetChoice, DatasetQuestion } from "../../datasets/dataset.ts";
import { GEODATABASE_FIELD_NAME_RULES, NameAllocator } from "./names.ts";

/** GDAL and desktop GIS programs hold a domain in memory as one XML document. */
export const MAX_DOMAIN_CHOICE_COUNT = 10_000;

/** A coded-value domain: the values that a field may have, with their labels. */
export interface Domain {
  name: string;
  choices: DatasetChoice[];
}

/** Gives one domain to all the questions that have the same choice list in every version. */
export class DomainRegistry {
  readonly oversizedListIds = new Set<string>();
  private readonly allocator = new NameAllocator(GEODATABASE_FIELD_NAME_RULES);
  private readonly domainsByListIds = new Map<string, Domain | undefined>();

  constructor(private readonly dataset: Dataset) {}

  /** Undefined unless the question is a single choice in every version that has it. */
  findDomain(question: DatasetQuestion): Domain | undefined {
    const definitions = [...this.dataset.surveysByVersion.values()].map(
      (survey) => survey.questionsByName.get(question.name)?.definition,
    );
    if (definitions.some((definition) => definition && definition.type !== "select_one")) return undefined;
    const listIds = definitions.map((definition) => definition?.choiceListId);
    const key = JSON.stringify(listIds);
    if (!this.domainsByListIds.has(key)) {
      const latestListId = listIds.findLast((listId) => listId !== undefined) ?? question.name;
      this.domainsByListIds.set(key, this.createDomain(latestListId, question.choices));
    }
    return this.domainsByListIds.get(key);
  }

  private createDomain(listId: string, choices: DatasetChoice[]): Domain | undefined {
    if (choices.length > MAX_DOMAIN_CHOICE_COUNT) {
      this.oversizedListIds.add(listId);
      return undefined;
    }
    return choices.length > 0 ? { name: this.allocator.allocateName(listId), choices } : undefined;
  }
}
