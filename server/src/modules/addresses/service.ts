import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { ProblemError } from "../../http/problem.ts";
import type { Workers } from "../../workers/worker-process.ts";
import { MAX_RESULT_COUNT, type GeocodeResult } from "../geocoding/schemas.ts";
import type { ProjectionService } from "../projections/service.ts";
import type { MapViewer } from "../web-maps/map-viewer.ts";
import {
  analyzeAddressTables,
  deleteAddressList,
  findAddressList,
  replaceAddresses,
  selectAddresses,
  selectTermBitmaps,
  updatePublicAccess,
  type AddressListRow,
} from "./queries.ts";
import type { AddressList } from "./schemas.ts";
import { rankMatches } from "./search-index.ts";
import { getWords } from "./search-words.ts";

const MAX_QUERY_WORD_COUNT = 16;

function toAddressList(list: AddressListRow | undefined): AddressList {
  if (!list) return { count: 0, isPublic: false, updatedAt: null };
  return { count: list.addressCount, isPublic: list.isPublic, updatedAt: list.updatedAt.toISOString() };
}

export class AddressService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly workers: Workers,
    private readonly projectionService: ProjectionService,
  ) {}

  async getAddressList(orgId: string): Promise<AddressList> {
    return toAddressList(await findAddressList(this.database, orgId));
  }

  async replaceAddresses(orgId: string, file: Buffer, wkid: number | undefined): Promise<AddressList> {
    const coordinateSystem =
      wkid === undefined ? undefined : await this.projectionService.getCoordinateSystem(wkid);
    const addressImport = await this.workers.imports.runTask("parseAddressFile", file, coordinateSystem);
    await this.database.transaction((transaction) =>
      replaceAddresses(transaction, orgId, addressImport, this.clock.getCurrentTime()),
    );
    await analyzeAddressTables(this.database);
    return this.getAddressList(orgId);
  }

  async setPublicAccess(orgId: string, isPublic: boolean): Promise<AddressList> {
    const list = await updatePublicAccess(this.database, orgId, isPublic);
    if (!list) throw new ProblemError("not_found", "organization has no address list");
    return toAddressList(list);
  }

  deleteAddressList(orgId: string): Promise<void> {
    return this.database.transaction((transaction) => deleteAddressList(transaction, orgId));
  }

  async canSearchAddresses(viewer: MapViewer): Promise<boolean> {
    const list = await findAddressList(this.database, viewer.orgId);
    return list !== undefined && (viewer.type === "member" || list.isPublic);
  }

  async searchAddresses(viewer: MapViewer, query: string): Promise<GeocodeResult[]> {
    const words = [...new Set(getWords(query))].slice(0, MAX_QUERY_WORD_COUNT);
    if (words.length === 0 || !(await this.canSearchAddresses(viewer))) return [];
    return this.database.transaction(
      async (transaction) => {
        const termBitmaps = await selectTermBitmaps(transaction, viewer.orgId, words);
        return selectAddresses(transaction, viewer.orgId, rankMatches(words, termBitmaps, MAX_RESULT_COUNT));
      },
      // One snapshot: an import between the two reads would give the ordinals to other addresses.
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }
}
