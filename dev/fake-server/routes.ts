import { ORGANIZATION, type FakeAccounts } from "./accounts";
import type { Schemas } from "./messages";
import { FakeProblem, parseRequestPart } from "./problem";
import {
  credentialsSchema,
  pageQuerySchema,
  signOnStartSchema,
  signOnTokenSchema,
  submissionSchema,
  uploadSchema,
} from "./request-schemas";
import type { FakeResponseStore } from "./response-store";
import type { Routes } from "./router";
import type { FakeSingleSignOn } from "./single-sign-on";
import type { FakeSurveyStore } from "./survey-store";

interface Stores {
  accounts: FakeAccounts;
  singleSignOn: FakeSingleSignOn;
  surveys: FakeSurveyStore;
  responses: FakeResponseStore;
}

const PORTAL: Schemas["Portal"] = { product: "cairnfield", name: ORGANIZATION.orgName };

function createAccountRoutes({ accounts, singleSignOn }: Stores): Routes {
  return {
    "GET /portal": () => ({ status: 200, body: PORTAL }),
    "POST /auth/login": ({ body }) => {
      const user = accounts.verifyCredentials(parseRequestPart(credentialsSchema, body));
      return { status: 200, body: accounts.createSession(user) };
    },
    "POST /auth/logout": ({ token }) => {
      accounts.revokeToken(token);
      return { status: 204 };
    },
    "POST /auth/sso/start": ({ body, url }) => ({
      status: 200,
      body: singleSignOn.startAttempt(parseRequestPart(signOnStartSchema, body), url.origin),
    }),
    "GET /fake-identity/:code": ({ getParameter }) => ({
      status: 302,
      headers: { location: singleSignOn.getReturnUrl(getParameter("code")) },
    }),
    "POST /auth/sso/token": ({ body }) => ({
      status: 200,
      body: singleSignOn.redeemCode(parseRequestPart(signOnTokenSchema, body)),
    }),
  };
}

function createSurveyRoutes({ accounts, surveys, responses }: Stores): Routes {
  return {
    "GET /surveys": ({ token }) => ({
      status: 200,
      body: surveys.listVisibleSurveys(accounts.authenticateToken(token)),
    }),
    "GET /surveys/:id": ({ token, getParameter }) => {
      const survey = surveys.getVisibleSurvey(accounts.authenticateToken(token), getParameter("id"));
      return { status: 200, body: survey.getDetail() };
    },
    "GET /surveys/:id/versions/:version": ({ token, getParameter }) => {
      const user = accounts.authenticateToken(token);
      const survey = surveys.getSurvey(getParameter("id"));
      if (!survey.isVisibleTo(user) && !responses.hasOwnResponse(user, survey)) {
        throw new FakeProblem("not_found", `survey ${survey.id} is not visible to user ${user.id}`);
      }
      return { status: 200, body: survey.getVersionDetail(Number(getParameter("version"))) };
    },
    "GET /public/:code": ({ getParameter }) => ({
      status: 200,
      body: surveys.getSurveyByPublicCode(getParameter("code")).getPublicDetail(),
    }),
  };
}

function createResponseRoutes({ accounts, surveys, responses }: Stores): Routes {
  return {
    "POST /surveys/:id/responses": ({ token, body, getParameter }) => {
      const submission = parseRequestPart(submissionSchema, body);
      if (token || !submission.publicCode) {
        const user = accounts.authenticateToken(token);
        return responses.submitResponse(user, surveys.getSurvey(getParameter("id")), submission);
      }
      const survey = surveys.getSurvey(getParameter("id"));
      if (!survey.hasPublicCode(submission.publicCode)) {
        throw new FakeProblem("not_found", `publicCode does not open survey ${survey.id}`);
      }
      return responses.submitResponse(undefined, survey, submission);
    },
    "PUT /responses/:id": ({ token, body, getParameter }) => {
      const user = accounts.authenticateToken(token);
      return responses.editResponse(user, getParameter("id"), parseRequestPart(submissionSchema, body));
    },
    "GET /surveys/:id/responses": ({ token, url, getParameter }) => {
      const user = accounts.authenticateToken(token);
      const query = parseRequestPart(pageQuerySchema, Object.fromEntries(url.searchParams));
      return { status: 200, body: responses.getPage(user, surveys.getSurvey(getParameter("id")), query) };
    },
    "GET /responses/:id": ({ token, getParameter }) => {
      const response = responses.getVisibleResponse(accounts.authenticateToken(token), getParameter("id"));
      return { status: 200, body: response.getDetail() };
    },
  };
}

function createAttachmentRoutes({ accounts, responses }: Stores): Routes {
  return {
    "POST /responses/:id/attachments": ({ token, body, getParameter }) => {
      const user = token ? accounts.authenticateToken(token) : undefined;
      const response = responses.getResponse(getParameter("id"));
      // An anonymous response needs no token, because only the declared bytes are accepted.
      const canUpload = !response.author || (user && response.isVisibleTo(user));
      if (!canUpload) throw new FakeProblem("not_found", `response ${response.id} has another author`);
      return response.storeFile(parseRequestPart(uploadSchema, body));
    },
    "GET /responses/:id/attachments/:attachmentId": ({ token, getParameter }) => {
      const response = responses.getVisibleResponse(accounts.authenticateToken(token), getParameter("id"));
      return response.readFile(getParameter("attachmentId"));
    },
  };
}

/** Every route that the phone calls. */
export function createRoutes(stores: Stores): Routes {
  return {
    ...createAccountRoutes(stores),
    ...createSurveyRoutes(stores),
    ...createResponseRoutes(stores),
    ...createAttachmentRoutes(stores),
  };
}
