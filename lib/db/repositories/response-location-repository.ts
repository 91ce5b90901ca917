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

type LocationRow = [id: string, status: ResponseStatus, remoteId: string | null, lat: number, lon: number];

export class ResponseLocationRepository {
  constructor(private readonly database: Database) {}

  /** A sent response with an unsent edit is listed once, as that edit. */
  async listLocations({ accountId, surveyId }: SurveyKey): Promise<ResponseLocation[]> {
    const { id, status, remoteId, lat, lon } = responses;
    // Raw rows, because Drizzle takes far longer to map 10,000 of them than this does.
    const rows = await this.database.runQuery((db) =>
      db.values<LocationRow>(
        db
          .select({ id, status, remoteId, lat, lon })
          .from(responses)
          .where(and(eq(responses.accountId, accountId), eq(responses.surveyId, surveyId), isNotNull(lat))),
      ),
    );
    const editedRemoteIds = new Set(
      rows.filter(([, status]) => status !== "sent").map(([, , remoteId]) => remoteId),
    );
    return rows
      .filter(([, status, remoteId]) => status !== "sent" || !editedRemoteIds.has(remoteId))
      .map(([id, status, , lat, lon]) => ({ id, status, lat, lon }));
  }
}
