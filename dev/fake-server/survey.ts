import { hash } from "node:crypto";
import { compileSurvey, type CompiledSurvey, type SurveyDefinition } from "@cairnfield/form-engine";
import type { Clock } from "@/lib/device/clock";
import { ORGANIZATION } from "./accounts";
import type { Schemas } from "./messages";
import { FakeProblem } from "./problem";

export type SurveySettings = Pick<Schemas["SurveyUpdate"], "access" | "allowEdit" | "isClosed" | "webMapId">;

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
  webMapId: string | null = null;
  private access: Schemas["SurveySummary"]["access"] = "org";
  private readonly publicCode: string;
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
    this.publicCode = derivePublicCode(id);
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

  updateSettings({ access, allowEdit, isClosed, webMapId }: SurveySettings): Schemas["SurveySummary"] {
    if (access !== undefined) this.access = access;
    if (allowEdit !== undefined) this.allowEdit = allowEdit;
    if (webMapId !== undefined) this.webMapId = webMapId;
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

  /** The code outlives public access, so that an anonymous replay still succeeds. */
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
      access: this.access,
      publicCode: this.access === "public" ? this.publicCode : null,
      allowEdit: this.allowEdit,
      isClosed: this.closedAt !== undefined,
      defaultLang,
      languages,
      webMapId: this.webMapId,
    };
  }

  getDetail(): Omit<Schemas["Survey"], "webMap"> {
    return { ...this.getSummary(), definition: this.latestDefinition, webhookIds: [] };
  }

  getPublicDetail(): Omit<Schemas["PublicSurvey"], "webMap"> {
    this.assertOpenToPublic();
    return {
      id: this.id,
      publicCode: this.publicCode,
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

  assertOpenToPublic(): void {
    if (this.access !== "public") throw new FakeProblem("not_found", `survey ${this.id} is not public`);
    if (this.closedAt) throw new FakeProblem("survey_closed", `survey ${this.id} is closed`);
  }

  /** Unsharing and closing strand no work: a response that was started before either is accepted. */
  assertOpenToUser(user: Schemas["User"], submission: Schemas["ResponseSubmission"]): void {
    const createdAt = new Date(submission.createdAt);
    const grant = this.formerGrantsByUserId.get(user.id);
    const wasGranted =
      grant && createdAt <= grant.heldUntil && submission.surveyVersion <= grant.latestVersion;
    if (!this.isVisibleTo(user) && !wasGranted) {
      throw new FakeProblem("survey_not_shared", `survey ${this.id} is not shared with user ${user.id}`);
    }
    if (this.closedAt && createdAt > this.closedAt) {
      throw new FakeProblem("survey_closed", `survey ${this.id} closed before createdAt`);
    }
  }

  assertVersionNotRetired(version: number): void {
    if (this.retiredVersions.has(version)) {
      throw new FakeProblem("survey_version_retired", `version ${version} of survey ${this.id} is retired`);
    }
  }
}
