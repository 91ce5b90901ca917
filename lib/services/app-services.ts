import mitt from "mitt";
import { createApiClient } from "@/lib/api/client";
import { createDatabase } from "@/lib/db/database";
import { migrateDatabase } from "@/lib/db/migrate";
import { AccountRepository } from "@/lib/db/repositories/account-repository";
import { AttachmentRepository } from "@/lib/db/repositories/attachment-repository";
import { ResponseQueueRepository } from "@/lib/db/repositories/response-queue-repository";
import { ResponseRepository } from "@/lib/db/repositories/response-repository";
import { SettingRepository } from "@/lib/db/repositories/setting-repository";
import { SurveyRepository } from "@/lib/db/repositories/survey-repository";
import { SurveyVersionRepository } from "@/lib/db/repositories/survey-version-repository";
import type { DeviceServices } from "@/lib/device/device-services";
import { AttachmentService } from "./attachment-service";
import { AuthService } from "./auth-service";
import { CaptureService } from "./capture-service";
import { PhotoService } from "./photo-service";
import { PortalService } from "./portal-service";
import { ResponseSender } from "./response-sender";
import { ResponseService } from "./response-service";
import type { ServiceEvents } from "./service-events";
import { SurveyService } from "./survey-service";
import { SyncService } from "./sync-service";

export interface AppServices {
  device: DeviceServices;
  events: ServiceEvents;
  accountRepository: AccountRepository;
  surveyRepository: SurveyRepository;
  responseRepository: ResponseRepository;
  portalService: PortalService;
  authService: AuthService;
  surveyService: SurveyService;
  syncService: SyncService;
  responseService: ResponseService;
  attachmentService: AttachmentService;
  captureService: CaptureService;
  photoService: PhotoService;
}

/** Opens and migrates the database and connects the services to each other. Uses no network. */
export async function createAppServices(device: DeviceServices): Promise<AppServices> {
  const database = await createDatabase(await device.openSqliteConnection());
  await migrateDatabase(database);

  const events: ServiceEvents = mitt();
  const repositories = {
    accountRepository: new AccountRepository(database),
    surveyRepository: new SurveyRepository(database),
    surveyVersionRepository: new SurveyVersionRepository(database),
    responseRepository: new ResponseRepository(database),
    responseQueueRepository: new ResponseQueueRepository(database),
    attachmentRepository: new AttachmentRepository(database),
    settingRepository: new SettingRepository(database),
  };
  const deviceId = await repositories.settingRepository.getOrInsertSetting("deviceId", device.createUuid());
  const dependencies = { ...device, ...repositories, events, deviceId };

  const apiClient = createApiClient(device);
  const portalService = new PortalService(apiClient, device.cloudPortalUrl);
  const authService = new AuthService({ ...dependencies, apiClient });
  const surveyService = new SurveyService({ ...dependencies, authService });
  const responseSender = new ResponseSender({ ...dependencies, authService });
  const syncService = new SyncService({ ...dependencies, authService, responseSender });
  const attachmentService = new AttachmentService(dependencies);
  const responseService = new ResponseService({
    ...dependencies,
    surveyService,
    syncService,
    attachmentService,
  });
  attachmentService
    .deleteOrphanedFiles()
    .catch((error: unknown) => console.warn("deleting orphaned attachment files failed", error));
  return {
    device,
    events,
    ...repositories,
    portalService,
    authService,
    surveyService,
    syncService,
    responseService,
    attachmentService,
    captureService: new CaptureService(dependencies),
    photoService: new PhotoService(dependencies),
  };
}
