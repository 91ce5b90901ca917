import type { SurveyDefinition } from "@cairnfield/form-engine";
import type { Clock } from "@/lib/device/clock";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";
import { FakeSurvey } from "./survey";

export class FakeSurveyStore {
  private readonly surveysById = new Map<string, FakeSurvey>();

  constructor(private readonly clock: Clock) {}

  /** Publishes `definition` as version 1 and shares it with `memberIds`. */
  addSurvey(id: string, definition: SurveyDefinition, memberIds: string[]): FakeSurvey {
    const survey = new FakeSurvey(id, definition, this.clock);
    survey.setMemberIds(memberIds);
    this.surveysById.set(id, survey);
    return survey;
  }

  findSurvey(id: string): FakeSurvey | undefined {
    return this.surveysById.get(id);
  }

  getSurvey(id: string): FakeSurvey {
    const survey = this.findSurvey(id);
    if (!survey) throw new FakeProblem("not_found", `survey ${id} not found`);
    return survey;
  }

  getVisibleSurvey(user: Schemas["User"], id: string): FakeSurvey {
    const survey = this.getSurvey(id);
    if (survey.isVisibleTo(user)) return survey;
    throw new FakeProblem("not_found", `survey ${id} is not shared with user ${user.id}`);
  }

  getSurveyByPublicCode(code: string): FakeSurvey {
    const matchingSurvey = [...this.surveysById.values()].find((survey) => survey.hasPublicCode(code));
    if (!matchingSurvey) throw new FakeProblem("not_found", `no survey has publicCode ${code}`);
    return matchingSurvey;
  }

  listVisibleSurveys(user: Schemas["User"]): Schemas["SurveyList"] {
    const items = [...this.surveysById.values()]
      .filter((survey) => survey.isVisibleTo(user))
      .map((survey) => survey.getSummary())
      .sort((left, right) => left.title.localeCompare(right.title));
    return { items };
  }
}
