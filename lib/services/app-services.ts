import mitt from "mitt";
import { createApiClient } from "@/lib/api/client";
import { createDatabase } from "@/lib/db/database";
import { migrateDatabase } from "@/lib/db/migrate";
import { createRepositories, type Repositories } from "@/lib/db/repositories/create-repositories";
import type { DeviceServices } from "@/lib/device/device-services";
import { AttachmentService } from "./attachment-service";
import { AuthService } from "./auth-service";
import { CaptureService } from "./capture-service";
import { LocationTracker } from "./location-tracker";
import { createMapServices, type MapServices } from "./map-services";
import { PhotoService } from "./photo-service";
import { PortalService } from "./portal-service";
import { PreferenceService } from "./preference-service";
import { PublicSurveyService } from "./public-survey-service";
import { QuickCaptureService } from "./quick-capture-service";
import { RefusalService } from "./refusal-service";
import { ResponseLoader } from "./response-loader";
import { ResponseSender } from "./response-sender";
import { ResponseService } from "./response-service";
import { SentResponseService } from "./sent-response-service";
import type { ServiceEvents } from "./service-events";
import { SingleSignOnService } from "./single-sign-on-service";
import { StorageService } from "./storage-service";
import { SurveyService } from "./survey-service";
import { SyncService } from "./sync-service";

export interface AppServices extends Repositories, MapServices {
  device: DeviceServices;
  events: ServiceEvents;
  attachmentService: AttachmentService;
  authService: AuthService;
  captureService: CaptureService;
  locationTracker: LocationTracker;
  photoService: PhotoService;
  portalService: PortalService;
  preferenceService: PreferenceService;
  publicSurveyService: PublicSurveyService;
  quickCaptureService: QuickCaptureService;
  refusalService: RefusalService;
  responseLoader: ResponseLoader;
  responseService: ResponseService;
  sentResponseService: SentResponseService;
  singleSignOnService: SingleSignOnService;
  storageService: StorageService;
  surveyService: SurveyService;
  syncService: SyncService;
}

const servicesByDevice = new WeakMap<DeviceServices, Promise<AppServices>>();

/** Opens and migrates the database and connects the services to each other. Uses no network. */
export async function createAppServices(device: DeviceServices): Promise<AppServices> {
  const database = await createDatabase(await device.openSqliteConnection());
  await migrateDatabase(database);
  const repositories = createRepositories(database);
  const deviceId = await repositories.settingRepository.getOrInsertSetting("deviceId", device.createUuid());
  const preferenceService = new PreferenceService(repositories.settingRepository);
  await preferenceService.loadPreferences();

  const events: ServiceEvents = mitt();
  const apiClient = createApiClient(device);
  const base = { ...device, ...repositories, events, deviceId, apiClient, preferenceService };
  const authService = new AuthService(base);
  const mapServices = createMapServices({ ...base, authService });
  const surveyService = new SurveyService({ ...base, ...mapServices, authService });
  const attachmentService = new AttachmentService({ ...base, authService });
  const core = { ...base, ...mapServices, authService, surveyService, attachmentService };
  const syncService = new SyncService({ ...core, responseSender: new ResponseSender(core) });
  const responseServices = {
    syncService,
    publicSurveyService: new PublicSurveyService(core),
    responseLoader: new ResponseLoader(core),
    responseService: new ResponseService({ ...core, syncService }),
    sentResponseService: new SentResponseService(core),
  };

  attachmentService
    .deleteOrphanedFiles()
    .catch((error: unknown) => console.warn("deleting orphaned attachment files failed", error));
  return {
    ...core,
    ...responseServices,
    device,
    captureService: new CaptureService(core),
    locationTracker: new LocationTracker(device),
    photoService: new PhotoService(core),
    portalService: new PortalService(apiClient, device.cloudPortalUrl),
    quickCaptureService: new QuickCaptureService({ ...core, ...responseServices }),
    refusalService: new RefusalService({ ...core, ...responseServices }),
    singleSignOnService: new SingleSignOnService(core),
    storageService: new StorageService(core),
  };
}

/**
 * One instance for each process. The background task, and an Android activity that is created again, must
 * share the database mutex and the sync run with whatever is already running.
 */
export function getAppServices(device: DeviceServices): Promise<AppServices> {
  const services = servicesByDevice.get(device) ?? createAppServices(device);
  servicesByDevice.set(device, services);
  services.catch(() => servicesByDevice.delete(device));
  return services;
}
