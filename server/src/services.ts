import { createDatabase } from "./db/database.ts";
import type { AppDependencies } from "./dependencies.ts";
import { OutboundClient } from "./http/outbound-client.ts";
import { createMapServices, type MapServices } from "./map-services.ts";
import { AttachmentService } from "./modules/attachments/service.ts";
import { LoginRateLimiter } from "./modules/auth/login-rate-limiter.ts";
import { AuthService } from "./modules/auth/service.ts";
import { GroupService } from "./modules/groups/service.ts";
import { HealthService } from "./modules/health/service.ts";
import { OrganizationService } from "./modules/organizations/service.ts";
import { PublicSurveyService } from "./modules/public-surveys/service.ts";
import { AddressRateLimiter } from "./modules/rate-limits/address-rate-limiter.ts";
import { ResponseService } from "./modules/responses/service.ts";
import { SubmissionService } from "./modules/responses/submission-service.ts";
import { SsoLoginService } from "./modules/sso/login-service.ts";
import { OidcClient } from "./modules/sso/oidc-client.ts";
import { SsoSettingsService } from "./modules/sso/settings-service.ts";
import { SurveyService } from "./modules/surveys/service.ts";
import { UserService } from "./modules/users/service.ts";
import { VersionService } from "./modules/versions/service.ts";

export interface Services extends MapServices {
  addressRateLimiter: AddressRateLimiter;
  attachmentService: AttachmentService;
  authService: AuthService;
  groupService: GroupService;
  healthService: HealthService;
  organizationService: OrganizationService;
  publicSurveyService: PublicSurveyService;
  responseService: ResponseService;
  ssoLoginService: SsoLoginService;
  ssoSettingsService: SsoSettingsService;
  submissionService: SubmissionService;
  surveyService: SurveyService;
  userService: UserService;
  versionService: VersionService;
}

export function createServices(dependencies: AppDependencies): Services {
  const { config, pool, storage, clock, logger, outboundPolicy, ssoRedirectUris } = dependencies;
  const database = createDatabase(pool);
  const addressRateLimiter = new AddressRateLimiter(pool);
  const authService = new AuthService(database, clock, new LoginRateLimiter(pool));
  const outboundClient = new OutboundClient(outboundPolicy);
  const oidcClient = new OidcClient(outboundClient, config.PUBLIC_URL);
  const mapServices = createMapServices(dependencies, database, outboundClient);
  const { surveyMapService } = mapServices;
  return {
    ...mapServices,
    addressRateLimiter,
    attachmentService: new AttachmentService(database, clock, storage),
    authService,
    groupService: new GroupService(database, clock),
    healthService: new HealthService(database),
    organizationService: new OrganizationService(database),
    publicSurveyService: new PublicSurveyService(
      database,
      addressRateLimiter,
      surveyMapService,
      config.PUBLIC_URL,
    ),
    responseService: new ResponseService(database),
    ssoLoginService: new SsoLoginService(
      database,
      clock,
      logger,
      oidcClient,
      authService,
      addressRateLimiter,
      ssoRedirectUris,
    ),
    ssoSettingsService: new SsoSettingsService(database, oidcClient),
    submissionService: new SubmissionService(database, clock),
    surveyService: new SurveyService(database, clock, surveyMapService),
    userService: new UserService(database),
    versionService: new VersionService(database),
  };
}
