import { createDataServices, type DataServices } from "./data-services.ts";
import { createDatabase } from "./db/database.ts";
import type { ServiceDependencies } from "./dependencies.ts";
import { OutboundClient } from "./http/outbound-client.ts";
import { SessionCookie } from "./http/session-cookie.ts";
import { createMapServices, type MapServices } from "./map-services.ts";
import { AttachmentService } from "./modules/attachments/service.ts";
import { LoginRateLimiter } from "./modules/auth/login-rate-limiter.ts";
import { AuthService } from "./modules/auth/service.ts";
import { DraftService } from "./modules/drafts/service.ts";
import { GroupService } from "./modules/groups/service.ts";
import { HealthService } from "./modules/health/service.ts";
import { OrganizationService } from "./modules/organizations/service.ts";
import { PasswordLinkService } from "./modules/password-links/service.ts";
import { PublicSurveyService } from "./modules/public-surveys/service.ts";
import { IpRateLimiter } from "./modules/rate-limits/ip-rate-limiter.ts";
import { ResponseService } from "./modules/responses/service.ts";
import { SubmissionService } from "./modules/responses/submission-service.ts";
import { SsoLoginService } from "./modules/sso/login-service.ts";
import { OidcClient } from "./modules/sso/oidc-client.ts";
import { SsoSettingsService } from "./modules/sso/settings-service.ts";
import { SurveyActivityService } from "./modules/survey-activity/service.ts";
import { SurveyOverviewService } from "./modules/survey-overviews/service.ts";
import { SurveyService } from "./modules/surveys/service.ts";
import { TableService } from "./modules/tables/service.ts";
import { MemberService } from "./modules/users/member-service.ts";
import { UserService } from "./modules/users/service.ts";
import { VersionService } from "./modules/versions/service.ts";
import { XlsformService } from "./modules/xlsforms/service.ts";
import { StorageGuard } from "./storage/storage-guard.ts";
import { WEBSITE_SSO_PATH } from "./website/paths.ts";

export interface Services extends MapServices, DataServices {
  ipRateLimiter: IpRateLimiter;
  attachmentService: AttachmentService;
  authService: AuthService;
  draftService: DraftService;
  groupService: GroupService;
  healthService: HealthService;
  memberService: MemberService;
  organizationService: OrganizationService;
  passwordLinkService: PasswordLinkService;
  publicSurveyService: PublicSurveyService;
  responseService: ResponseService;
  sessionCookie: SessionCookie;
  ssoLoginService: SsoLoginService;
  ssoSettingsService: SsoSettingsService;
  submissionService: SubmissionService;
  surveyActivityService: SurveyActivityService;
  surveyOverviewService: SurveyOverviewService;
  surveyService: SurveyService;
  tableService: TableService;
  userService: UserService;
  versionService: VersionService;
  xlsformService: XlsformService;
}

export function createServices(baseDependencies: ServiceDependencies): Services {
  const dependencies = { ...baseDependencies, storage: new StorageGuard(baseDependencies.storage) };
  const { config, pool, storage, clock, logger, outboundPolicy, ssoRedirectUris, websiteUrls } = dependencies;
  const database = createDatabase(pool);
  const ipRateLimiter = new IpRateLimiter(pool);
  const authService = new AuthService(database, clock, new LoginRateLimiter(pool));
  const draftService = new DraftService(database, clock);
  const versionService = new VersionService(database);
  const memberService = new MemberService(database, clock);
  const outboundClient = new OutboundClient(outboundPolicy);
  const oidcClient = new OidcClient(outboundClient, config.PUBLIC_URL);
  const mapServices = createMapServices(dependencies, database, outboundClient, authService);
  const { surveyMapService } = mapServices;
  return {
    ...mapServices,
    ...createDataServices({ ...dependencies, ...mapServices, database, outboundClient }),
    ipRateLimiter,
    attachmentService: new AttachmentService(database, clock, storage),
    authService,
    draftService,
    groupService: new GroupService(database, clock),
    healthService: new HealthService(database, clock, storage),
    memberService,
    organizationService: new OrganizationService(database),
    passwordLinkService: new PasswordLinkService(
      database,
      clock,
      authService,
      memberService,
      ipRateLimiter,
      config.PUBLIC_URL,
    ),
    publicSurveyService: new PublicSurveyService(database, ipRateLimiter, surveyMapService),
    responseService: new ResponseService(database, clock),
    sessionCookie: new SessionCookie(config.PUBLIC_URL, websiteUrls),
    ssoLoginService: new SsoLoginService(database, clock, logger, oidcClient, authService, ipRateLimiter, [
      ...ssoRedirectUris,
      ...websiteUrls.map((url) => url + WEBSITE_SSO_PATH),
    ]),
    ssoSettingsService: new SsoSettingsService(database, oidcClient),
    submissionService: new SubmissionService(database, clock),
    surveyActivityService: new SurveyActivityService(database),
    surveyOverviewService: new SurveyOverviewService(database, clock, config.PUBLIC_URL),
    surveyService: new SurveyService(database, clock, surveyMapService),
    tableService: new TableService(dependencies.workers),
    userService: new UserService(database),
    versionService,
    xlsformService: new XlsformService(dependencies.workers, clock, draftService, versionService),
  };
}
