import type { Database } from "./db/database.ts";
import { ScanRunner } from "./db/scan-runner.ts";
import type { ServiceDependencies } from "./dependencies.ts";
import type { OutboundClient } from "./http/outbound-client.ts";
import type { MapServices } from "./map-services.ts";
import { CleanupService } from "./modules/cleanup/service.ts";
import { DashboardService } from "./modules/dashboards/service.ts";
import { DatasetService } from "./modules/datasets/service.ts";
import { ExportService } from "./modules/exports/service.ts";
import { FeedKeyService } from "./modules/feeds/key-service.ts";
import { FeedService } from "./modules/feeds/service.ts";
import { ReportService } from "./modules/reports/service.ts";
import { ReportTemplateService } from "./modules/reports/template-service.ts";
import { ResponseHistoryService } from "./modules/response-history/service.ts";
import { ResponseMapService } from "./modules/response-map/service.ts";
import { ResponseTableService } from "./modules/response-table/service.ts";
import { WebhookDeliveryService } from "./modules/webhooks/delivery-service.ts";
import { WebhookDispatcher } from "./modules/webhooks/dispatcher.ts";
import { WebhookService } from "./modules/webhooks/service.ts";

export interface DataDependencies extends ServiceDependencies, MapServices {
  database: Database;
  outboundClient: OutboundClient;
  datasetService: DatasetService;
  scanRunner: ScanRunner;
}

/** The services that take responses out: to the website, files, webhooks and feeds; and the cleanup. */
export interface DataServices {
  cleanupService: CleanupService;
  dashboardService: DashboardService;
  datasetService: DatasetService;
  exportService: ExportService;
  feedKeyService: FeedKeyService;
  feedService: FeedService;
  reportService: ReportService;
  reportTemplateService: ReportTemplateService;
  responseHistoryService: ResponseHistoryService;
  responseMapService: ResponseMapService;
  responseTableService: ResponseTableService;
  webhookDeliveryService: WebhookDeliveryService;
  webhookDispatcher: WebhookDispatcher;
  webhookService: WebhookService;
}

export function createDataServices(
  baseDependencies: Omit<DataDependencies, "datasetService" | "scanRunner">,
): DataServices {
  const datasetService = new DatasetService(baseDependencies.database);
  const dependencies = {
    ...baseDependencies,
    datasetService,
    scanRunner: new ScanRunner(baseDependencies.pool),
  };
  const exportService = new ExportService(dependencies);
  const reportTemplateService = new ReportTemplateService(dependencies);
  const webhookService = new WebhookService(dependencies);
  return {
    cleanupService: new CleanupService(dependencies, exportService),
    dashboardService: new DashboardService(dependencies),
    datasetService,
    exportService,
    feedKeyService: new FeedKeyService(dependencies),
    feedService: new FeedService(dependencies),
    reportService: new ReportService(dependencies, reportTemplateService, exportService),
    reportTemplateService,
    responseHistoryService: new ResponseHistoryService(dependencies),
    responseMapService: new ResponseMapService(dependencies),
    responseTableService: new ResponseTableService(dependencies),
    webhookDeliveryService: new WebhookDeliveryService(dependencies, webhookService),
    webhookDispatcher: new WebhookDispatcher(dependencies),
    webhookService,
  };
}
