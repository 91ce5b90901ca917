import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { IpRateLimiter } from "../rate-limits/ip-rate-limiter.ts";
import { createSurveyClosedError, createUnknownCodeError } from "../surveys/errors.ts";
import { parsePublicCode } from "../surveys/public-code.ts";
import { findVersionDefinition } from "../surveys/queries.ts";
import type { User } from "../users/schemas.ts";
import type { MapViewer, PublicMapViewer } from "../web-maps/map-viewer.ts";
import type { SurveyMap } from "../web-maps/schemas.ts";
import type { SurveyMapService } from "../web-maps/survey-map-service.ts";
import { findPublicSurvey, type PublicSurveyRow } from "./queries.ts";
import type { PublicSurvey, PublicSurveySummary } from "./schemas.ts";

function toSummary({ id, publicCode, orgName, title, version }: PublicSurveyRow): PublicSurveySummary {
  return { id, publicCode, orgName, title, version };
}

function toMapViewer({ orgId, webMapId }: PublicSurveyRow): PublicMapViewer {
  return { type: "public", orgId, webMapId };
}

export class PublicSurveyService {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: IpRateLimiter,
    private readonly surveyMapService: SurveyMapService,
  ) {}

  async getSurvey(code: string, ipAddress: string): Promise<PublicSurvey> {
    const survey = await this.lookUpSurvey(code, ipAddress);
    const definition = await findVersionDefinition(this.database, survey.id, survey.version);
    if (!definition) throw createUnknownCodeError();
    const webMap = await this.surveyMapService.getSurveyMap(toMapViewer(survey), survey.webMapId);
    return { ...toSummary(survey), definition, webMap };
  }

  async getSurveyMap(code: string, ipAddress: string): Promise<SurveyMap> {
    const survey = await this.lookUpSurvey(code, ipAddress);
    return this.surveyMapService.getSurveyMap(toMapViewer(survey), survey.webMapId);
  }

  /** Identifies the caller of a route that takes a token or a public code. The route counts the request. */
  async getMapViewer(
    user: User | undefined,
    code: string | undefined,
    ipAddress: string,
  ): Promise<MapViewer> {
    return user ? { type: "member", orgId: user.orgId } : this.getPublicMapViewer(code, ipAddress);
  }

  async getPublicMapViewer(code: string | undefined, ipAddress: string): Promise<PublicMapViewer> {
    if (code === undefined) {
      throw new ProblemError("unauthenticated", "request has neither a Bearer token nor query.publicCode");
    }
    return toMapViewer(await this.getOpenSurvey(code, ipAddress));
  }

  private async lookUpSurvey(code: string, ipAddress: string): Promise<PublicSurveyRow> {
    await this.rateLimiter.recordRequests("publicLookup", ipAddress);
    return this.getOpenSurvey(code, ipAddress);
  }

  private async getOpenSurvey(code: string, ipAddress: string): Promise<PublicSurveyRow> {
    // A blocked address is refused a valid code too; otherwise it could go on guessing.
    await this.rateLimiter.assertNotBlocked("unknownCode", ipAddress);

    const publicCode = parsePublicCode(code);
    const survey = publicCode && (await findPublicSurvey(this.database, publicCode));
    if (!survey) {
      await this.rateLimiter.recordRequests("unknownCode", ipAddress);
      throw createUnknownCodeError();
    }
    if (survey.isClosed) throw createSurveyClosedError(survey.id);
    return survey;
  }
}
