import type { Route } from "./http/route.ts";
import { addressRoutes } from "./modules/addresses/routes.ts";
import { attachmentRoutes } from "./modules/attachments/routes.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { dashboardRoutes } from "./modules/dashboards/routes.ts";
import { datasetRoutes } from "./modules/datasets/routes.ts";
import { draftRoutes } from "./modules/drafts/routes.ts";
import { exportRoutes } from "./modules/exports/routes.ts";
import { feedRoutes } from "./modules/feeds/routes.ts";
import { geocodingRoutes } from "./modules/geocoding/routes.ts";
import { groupRoutes } from "./modules/groups/routes.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { layerRoutes } from "./modules/layers/routes.ts";
import { organizationRoutes } from "./modules/organizations/routes.ts";
import { passwordLinkRoutes } from "./modules/password-links/routes.ts";
import { projectionRoutes } from "./modules/projections/routes.ts";
import { publicSurveyRoutes } from "./modules/public-surveys/routes.ts";
import { reportRoutes } from "./modules/reports/routes.ts";
import { responseHistoryRoutes } from "./modules/response-history/routes.ts";
import { responseMapRoutes } from "./modules/response-map/routes.ts";
import { responseTableRoutes } from "./modules/response-table/routes.ts";
import { responseRoutes } from "./modules/responses/routes.ts";
import { ssoRoutes } from "./modules/sso/routes.ts";
import { surveyActivityRoutes } from "./modules/survey-activity/routes.ts";
import { surveyOverviewRoutes } from "./modules/survey-overviews/routes.ts";
import { surveyRoutes } from "./modules/surveys/routes.ts";
import { tableRoutes } from "./modules/tables/routes.ts";
import { tileRoutes } from "./modules/tiles/routes.ts";
import { userRoutes } from "./modules/users/routes.ts";
import { versionRoutes } from "./modules/versions/routes.ts";
import { webMapRoutes } from "./modules/web-maps/routes.ts";
import { webhookRoutes } from "./modules/webhooks/routes.ts";
import { xlsformRoutes } from "./modules/xlsforms/routes.ts";

export const routes: Route[] = [
  ...healthRoutes,
  ...organizationRoutes,
  ...authRoutes,
  ...ssoRoutes,
  ...userRoutes,
  ...passwordLinkRoutes,
  ...groupRoutes,
  ...surveyRoutes,
  ...surveyOverviewRoutes,
  ...surveyActivityRoutes,
  ...draftRoutes,
  ...tableRoutes,
  ...versionRoutes,
  ...xlsformRoutes,
  ...publicSurveyRoutes,
  ...responseRoutes,
  ...attachmentRoutes,
  ...dashboardRoutes,
  ...exportRoutes,
  ...feedRoutes,
  ...reportRoutes,
  ...responseHistoryRoutes,
  ...responseMapRoutes,
  ...responseTableRoutes,
  ...webhookRoutes,
  ...datasetRoutes,
  ...projectionRoutes,
  ...webMapRoutes,
  ...layerRoutes,
  ...tileRoutes,
  ...addressRoutes,
  ...geocodingRoutes,
];
