import type { Database } from "../../db/database.ts";
import type { AddressRateLimiter } from "../rate-limits/address-rate-limiter.ts";
import { createSurveyClosedError, createUnknownCodeError } from "../surveys/errors.ts";
import { parsePublicCode } from "../surveys/public-code.ts";
import { findVersionDefinition } from "../surveys/queries.ts";
import { findPublicSurvey } from "./queries.ts";
import type { PublicSurvey, PublicSurveyLink, PublicSurveySummary } from "./schemas.ts";

export class PublicSurveyService {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: AddressRateLimiter,
    private readonly publicUrl: string,
  ) {}

  async getSurvey(code: string, ipAddress: string): Promise<PublicSurvey> {
    const survey = await this.getOpenSurvey(code, ipAddress);
    const definition = await findVersionDefinition(this.database, survey.id, survey.version);
    if (!definition) throw createUnknownCodeError();
    return { ...survey, definition };
  }

  async getLink(code: string, ipAddress: string): Promise<PublicSurveyLink> {
    return { ...(await this.getOpenSurvey(code, ipAddress)), serverUrl: this.publicUrl };
  }

  private async getOpenSurvey(code: string, ipAddress: string): Promise<PublicSurveySummary> {
    // A blocked address is refused a valid code too; otherwise it could go on guessing.
    await this.rateLimiter.assertNotBlocked("unknownCode", ipAddress);
    await this.rateLimiter.recordRequests("publicLookup", ipAddress);

    const publicCode = parsePublicCode(code);
    const survey = publicCode && (await findPublicSurvey(this.database, publicCode));
    if (!survey) {
      await this.rateLimiter.recordRequests("unknownCode", ipAddress);
      throw createUnknownCodeError();
    }
    const { isClosed, ...summary } = survey;
    if (isClosed) throw createSurveyClosedError(survey.id);
    return summary;
  }
}
