import type { Clock } from "../../clock.ts";
import { createBufferDownload, type DownloadableFile } from "../../http/file-response.ts";
import { ProblemError, type ProblemCode } from "../../http/problem.ts";
import type { NamedFile } from "../../imports/named-file.ts";
import { WorkerLimitError, type Workers } from "../../workers/worker-process.ts";
import type { DraftService } from "../drafts/service.ts";
import { getDownloadName } from "../exports/file-names.ts";
import { XLSX_MIME } from "../exports/media-types.ts";
import type { User } from "../users/schemas.ts";
import type { VersionService } from "../versions/service.ts";
import type { XlsformConversion } from "./schemas.ts";

/** Reports a task that exceeds its time or memory limit as the client error `code`. */
async function mapWorkerLimitError<Result>(
  task: Promise<Result>,
  code: ProblemCode,
  detail: string,
): Promise<Result> {
  try {
    return await task;
  } catch (error) {
    throw error instanceof WorkerLimitError ? new ProblemError(code, `${detail}: ${error.message}`) : error;
  }
}

export class XlsformService {
  constructor(
    private readonly workers: Workers,
    private readonly clock: Clock,
    private readonly draftService: DraftService,
    private readonly versionService: VersionService,
  ) {}

  convertXlsform(files: NamedFile[]): Promise<XlsformConversion> {
    return mapWorkerLimitError(
      this.workers.imports.runTask("convertXlsformWithinLimit", files),
      "invalid_file",
      "workbook is too large to convert",
    );
  }

  /** Writes the draft if `version` is undefined. */
  async createDownload(user: User, surveyId: string, version?: number): Promise<DownloadableFile> {
    const { definition } =
      version === undefined
        ? await this.draftService.getDraft(user, surveyId)
        : await this.versionService.getVersion(user, surveyId, version);
    const content = await mapWorkerLimitError(
      this.workers.imports.runTask("writeXlsform", definition),
      "invalid_request",
      "survey is too large for a workbook",
    );
    const fileName = getDownloadName(definition.title, this.clock.getCurrentTime(), ".xlsx");
    return createBufferDownload(Buffer.from(content), fileName, XLSX_MIME);
  }
}
