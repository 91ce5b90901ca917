import type { Database } from "../database";
import { AccountRepository } from "./account-repository";
import { AttachmentRepository } from "./attachment-repository";
import { DownloadedDataRepository } from "./downloaded-data-repository";
import { OfflineAreaRepository } from "./offline-area-repository";
import { QuickCaptureRepository } from "./quick-capture-repository";
import { ReceiptRepository } from "./receipt-repository";
import { ResponseLocationRepository } from "./response-location-repository";
import { ResponseQueueRepository } from "./response-queue-repository";
import { ResponseRepository } from "./response-repository";
import { SentResponseRepository } from "./sent-response-repository";
import { SettingRepository } from "./setting-repository";
import { SurveyRepository } from "./survey-repository";
import { SurveyVersionRepository } from "./survey-version-repository";
import { TileRepository } from "./tile-repository";
import { TileSetRepository } from "./tile-set-repository";

export interface Repositories {
  accountRepository: AccountRepository;
  attachmentRepository: AttachmentRepository;
  downloadedDataRepository: DownloadedDataRepository;
  offlineAreaRepository: OfflineAreaRepository;
  quickCaptureRepository: QuickCaptureRepository;
  receiptRepository: ReceiptRepository;
  responseLocationRepository: ResponseLocationRepository;
  responseQueueRepository: ResponseQueueRepository;
  responseRepository: ResponseRepository;
  sentResponseRepository: SentResponseRepository;
  settingRepository: SettingRepository;
  surveyRepository: SurveyRepository;
  surveyVersionRepository: SurveyVersionRepository;
  tileRepository: TileRepository;
  tileSetRepository: TileSetRepository;
}

export function createRepositories(database: Database): Repositories {
  return {
    accountRepository: new AccountRepository(database),
    attachmentRepository: new AttachmentRepository(database),
    downloadedDataRepository: new DownloadedDataRepository(database),
    offlineAreaRepository: new OfflineAreaRepository(database),
    quickCaptureRepository: new QuickCaptureRepository(database),
    receiptRepository: new ReceiptRepository(database),
    responseLocationRepository: new ResponseLocationRepository(database),
    responseQueueRepository: new ResponseQueueRepository(database),
    responseRepository: new ResponseRepository(database),
    sentResponseRepository: new SentResponseRepository(database),
    settingRepository: new SettingRepository(database),
    surveyRepository: new SurveyRepository(database),
    surveyVersionRepository: new SurveyVersionRepository(database),
    tileRepository: new TileRepository(database),
    tileSetRepository: new TileSetRepository(database),
  };
}
