import type { Pool } from "pg";
import type { Clock } from "./clock.ts";
import { createDatabase } from "./db/database.ts";
import { AttachmentService } from "./modules/attachments/service.ts";
import { LoginRateLimiter } from "./modules/auth/login-rate-limiter.ts";
import { AuthService } from "./modules/auth/service.ts";
import { GroupService } from "./modules/groups/service.ts";
import { HealthService } from "./modules/health/service.ts";
import { OrganizationService } from "./modules/organizations/service.ts";
import { ResponseService } from "./modules/responses/service.ts";
import { SubmissionService } from "./modules/responses/submission-service.ts";
import { SurveyService } from "./modules/surveys/service.ts";
import { UserService } from "./modules/users/service.ts";
import type { FileStorage } from "./storage/file-storage.ts";

export interface Services {
  attachmentService: AttachmentService;
  authService: AuthService;
  groupService: GroupService;
  healthService: HealthService;
  organizationService: OrganizationService;
  responseService: ResponseService;
  submissionService: SubmissionService;
  surveyService: SurveyService;
  userService: UserService;
}

export function createServices(pool: Pool, storage: FileStorage, clock: Clock): Services {
  const database = createDatabase(pool);
  return {
    attachmentService: new AttachmentService(database, clock, storage),
    authService: new AuthService(database, clock, new LoginRateLimiter(pool)),
    groupService: new GroupService(database, clock),
    healthService: new HealthService(database),
    organizationService: new OrganizationService(database),
    responseService: new ResponseService(database),
    submissionService: new SubmissionService(database, clock),
    surveyService: new SurveyService(database, clock),
    userService: new UserService(database),
  };
}
