import { tileAddressSchema } from "../fake-tile-source/tile-address";
import { ORGANIZATION, type FakeAccounts } from "./accounts";
import type { FakeMapStore, MapViewer } from "./map-store";
import type { Schemas } from "./messages";
import { FakeProblem, parseRequestPart } from "./problem";
import {
  credentialsSchema,
  geocodeQuerySchema,
  pageQuerySchema,
  signOnStartSchema,
  signOnTokenSchema,
  submissionSchema,
  uploadSchema,
} from "./request-schemas";
import type { FakeResponseStore } from "./response-store";
import type { RoutedRequest, Routes } from "./router";
import type { FakeSingleSignOn } from "./single-sign-on";
import type { FakeSurveyStore } from "./survey-store";

interface Stores {
  accounts: FakeAccounts;
  singleSignOn: FakeSingleSignOn;
  surveys: FakeSurveyStore;
  responses: FakeResponseStore;
  maps: FakeMapStore;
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

function createSurveyRoutes({ accounts, surveys, responses, maps }: Stores): Routes {
  function getSurvey({ token, url, getParameter }: RoutedRequest): Schemas["Survey"] {
    const survey = surveys.getVisibleSurvey(accounts.authenticateToken(token), getParameter("id"));
    return {
      ...survey.getDetail(),
      webMap: maps.getSurveyMap({ kind: "user" }, survey.webMapId, url.origin),
    };
  }

  function getPublicSurvey({ url, getParameter }: RoutedRequest): Schemas["PublicSurvey"] {
    const survey = surveys.getSurveyByPublicCode(getParameter("code"));
    const { webMapId } = survey;
    return {
      ...survey.getPublicDetail(),
      webMap: maps.getSurveyMap({ kind: "public", webMapId }, webMapId, url.origin),
    };
  }

  return {
    "GET /surveys": ({ token }) => ({
      status: 200,
      body: surveys.listVisibleSurveys(accounts.authenticateToken(token)),
    }),
    "GET /surveys/:id": (request) => ({ status: 200, body: getSurvey(request) }),
    "GET /surveys/:id/web-map": (request) => ({ status: 200, body: getSurvey(request).webMap }),
    "GET /surveys/:id/versions/:version": ({ token, getParameter }) => {
      const user = accounts.authenticateToken(token);
      const survey = surveys.getSurvey(getParameter("id"));
      if (!survey.isVisibleTo(user) && !responses.hasOwnResponse(user, survey)) {
        throw new FakeProblem("not_found", `survey ${survey.id} is not visible to user ${user.id}`);
      }
      return { status: 200, body: survey.getVersionDetail(Number(getParameter("version"))) };
    },
    "GET /public/:code": (request) => ({ status: 200, body: getPublicSurvey(request) }),
    "GET /public/:code/web-map": (request) => ({ status: 200, body: getPublicSurvey(request).webMap }),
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

function getMapViewer({ accounts, surveys }: Stores, { token, url }: RoutedRequest): MapViewer {
  const publicCode = url.searchParams.get("publicCode");
  if (token || !publicCode) {
    accounts.authenticateToken(token);
    return { kind: "user" };
  }
  const survey = surveys.getSurveyByPublicCode(publicCode);
  survey.assertOpenToPublic();
  return { kind: "public", webMapId: survey.webMapId };
}

function createMapRoutes(stores: Stores): Routes {
  return {
    "GET /layers/:id/tiles/:z/:x/:y": (request) => {
      const { getParameter } = request;
      const parameters = { z: getParameter("z"), x: getParameter("x"), y: getParameter("y") };
      const address = parseRequestPart(tileAddressSchema, parameters);
      return stores.maps.getTile(getMapViewer(stores, request), getParameter("id"), address);
    },
    "GET /geocode": (request) => {
      const { q } = parseRequestPart(geocodeQuerySchema, Object.fromEntries(request.url.searchParams));
      return { status: 200, body: stores.maps.searchAddresses(getMapViewer(stores, request), q) };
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
    ...createMapRoutes(stores),
  };
}
