import { and, eq, isNotNull } from "drizzle-orm";
import type { LatLon } from "@/lib/geo/web-mercator";
import type { Database } from "../database";
import { responses } from "../schema";
import type { ResponseStatus } from "./response-repository";
import type { SurveyKey } from "./survey-repository";

export interface ResponseLocation extends LatLon {
  id: string;
  status: ResponseStatus;
}

export class ResponseLocationRepository {
  constructor(private readonly database: Database) {}

  /** A sent response with an unsent edit is listed once, as that edit. */
  async listLocations({ accountId, surveyId }: SurveyKey): Promise<ResponseLocation[]> {
    const { id, status, remoteId, lat, lon } = responses;
    const rows = await this.database.runQuery((db) =>
      db
        .select({ id, status, remoteId, lat, lon })
        .from(responses)
        .where(and(eq(responses.accountId, accountId), eq(responses.surveyId, surveyId), isNotNull(lat))),
    );
    const editedRemoteIds = new Set(rows.filter((row) => row.status !== "sent").map((row) => row.remoteId));

    const locations: ResponseLocation[] = [];
    for (const row of rows) {
      const isReplacedByEdit = row.status === "sent" && editedRemoteIds.has(row.remoteId);
      if (isReplacedByEdit || row.lat === null || row.lon === null) continue;
      locations.push({ id: row.id, status: row.status, lat: row.lat, lon: row.lon });
    }
    return locations;
  }
}
