import { hash } from "node:crypto";
import { compileSurvey, type CompiledSurvey, type SurveyDefinition } from "@cairnfield/form-engine";
import type { Clock } from "@/lib/device/clock";
import { ORGANIZATION } from "./accounts";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";

export type SurveySettings = Pick<Schemas["SurveyUpdate"], "access" | "allowEdit" | "isClosed">;

const PUBLIC_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const PUBLIC_CODE_LENGTH = 10;

/** Derived rather than random, so that a link still works after a restart. */
function derivePublicCode(surveyId: string): string {
  const bytes = hash("sha256", surveyId, "buffer").subarray(0, PUBLIC_CODE_LENGTH);
  return Array.from(bytes, (byte) => PUBLIC_CODE_ALPHABET.charAt(byte % PUBLIC_CODE_ALPHABET.length)).join(
    "",
  );
}

/** A published survey: its versions, its settings and who may use it. */
export class FakeSurvey {
  allowEdit = false;
  private publicCode: string | null = null;
  private closedAt: Date | undefined;
  private readonly versions: CompiledSurvey[];
  private readonly retiredVersions = new Set<number>();
  private memberIds: string[] = [];
  private readonly formerGrantsByUserId = new Map<string, { heldUntil: Date; latestVersion: number }>();

  constructor(
    readonly id: string,
    private latestDefinition: SurveyDefinition,
    private readonly clock: Clock,
  ) {
    this.versions = [compileSurvey(latestDefinition)];
  }

  publishVersion(definition: SurveyDefinition): number {
    this.versions.push(compileSurvey(definition));
    this.latestDefinition = definition;
    return this.versions.length;
  }

  retireVersion(version: number): void {
    this.retiredVersions.add(version);
  }

  updateSettings({ access, allowEdit, isClosed }: SurveySettings): Schemas["SurveySummary"] {
    if (access !== undefined) this.publicCode = access === "public" ? derivePublicCode(this.id) : null;
    if (allowEdit !== undefined) this.allowEdit = allowEdit;
    if (isClosed === true) this.closedAt ??= this.clock.getCurrentTime();
    if (isClosed === false) this.closedAt = undefined;
    return this.getSummary();
  }

  /** Replaces the members that the survey is shared with. */
  setMemberIds(memberIds: string[]): void {
    const grant = { heldUntil: this.clock.getCurrentTime(), latestVersion: this.versions.length };
    for (const userId of this.memberIds) this.formerGrantsByUserId.set(userId, grant);
    this.memberIds = memberIds;
  }

  isVisibleTo(user: Schemas["User"]): boolean {
    return user.role === "admin" || this.memberIds.includes(user.id);
  }

  hasPublicCode(code: string): boolean {
    return code.replace(/[\s-]/g, "").toUpperCase() === this.publicCode;
  }

  findVersion(version: number): CompiledSurvey | undefined {
    return this.versions[version - 1];
  }

  getSummary(): Schemas["SurveySummary"] {
    const { title, defaultLang, languages } = this.latestDefinition;
    return {
      id: this.id,
      orgId: ORGANIZATION.orgId,
      title,
      version: this.versions.length,
      access: this.publicCode ? "public" : "org",
      publicCode: this.publicCode,
      allowEdit: this.allowEdit,
      isClosed: this.closedAt !== undefined,
      defaultLang,
      languages,
    };
  }

  getDetail(): Schemas["Survey"] {
    return { ...this.getSummary(), definition: this.latestDefinition };
  }

  getPublicDetail(): Schemas["PublicSurvey"] {
    return {
      id: this.id,
      publicCode: derivePublicCode(this.id),
      orgName: ORGANIZATION.orgName,
      title: this.latestDefinition.title,
      version: this.versions.length,
      definition: this.latestDefinition,
    };
  }

  getVersionDetail(version: number): Schemas["SurveyVersion"] {
    const definition = this.findVersion(version)?.definition;
    if (!definition) throw new FakeProblem("not_found", `survey ${this.id} has no version ${version}`);
    return { version, definition, isRetired: this.retiredVersions.has(version) };
  }

  /** Unsharing and closing strand no work: a user's response that was started before is accepted. */
  assertAcceptsNewResponse(
    user: Schemas["User"] | undefined,
    submission: Schemas["ResponseSubmission"],
  ): void {
    const { surveyVersion } = submission;
    const createdAt = new Date(submission.createdAt);
    if (user && !this.isVisibleTo(user)) {
      const grant = this.formerGrantsByUserId.get(user.id);
      if (!grant || createdAt > grant.heldUntil || surveyVersion > grant.latestVersion) {
        throw new FakeProblem("survey_not_shared", `survey ${this.id} is not shared with user ${user.id}`);
      }
    }
    if (this.closedAt && (!user || createdAt > this.closedAt)) {
      throw new FakeProblem("survey_closed", `survey ${this.id} is closed`);
    }
    if (this.retiredVersions.has(surveyVersion)) {
      throw new FakeProblem("survey_version_retired", `surveyVersion ${surveyVersion} is retired`);
    }
  }
}
