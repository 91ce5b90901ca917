import { MAX_RESPONSE_BYTES } from "@cairnfield/form-engine";
import { z } from "zod";
import type { ProblemCode } from "../../http/problem.ts";
import { defineOptionalTokenRoute, defineRoute } from "../../http/route.ts";
import { idParamsSchema } from "../../http/schemas.ts";
import {
  changedCountSchema,
  pageQuerySchema,
  responsePageSchema,
  responseSelectionSchema,
  responseSubmissionSchema,
  submissionReceiptSchema,
  surveyResponseSchema,
} from "./schemas.ts";

const SUBMISSION_CONTRACT = {
  request: z.object({ params: idParamsSchema, body: responseSubmissionSchema }),
  maxBodyBytes: MAX_RESPONSE_BYTES,
  response: {
    schema: submissionReceiptSchema,
    statuses: { 200: "A replay: the revision was already stored", 201: "The revision is stored" },
  },
} as const;

const REVISION_PROBLEMS: ProblemCode[] = [
  "not_found",
  "survey_deleted",
  "response_id_taken",
  "response_already_received",
  "revision_conflict",
  "survey_version_unknown",
  "survey_version_retired",
  "invalid_answers",
  "invalid_attachments",
];

export const responseRoutes = [
  defineOptionalTokenRoute({
    method: "post",
    path: "/surveys/:id/responses",
    operationId: "submitResponse",
    summary: "Store a response, or a new revision of it, exactly once; `publicCode` can replace the token",
    anonymousRateLimit: "anonymousSubmission",
    ...SUBMISSION_CONTRACT,
    problems: [...REVISION_PROBLEMS, "survey_not_shared", "survey_closed", "rate_limited"],
    handle: async ({ user, params, body }, { submissionService }) => {
      const { receipt, isReplay } = await submissionService.submitResponse({
        user,
        surveyId: params.id,
        submission: body,
      });
      return { status: isReplay ? 200 : 201, body: receipt };
    },
  }),

  defineRoute({
    method: "put",
    path: "/responses/:id",
    operationId: "editResponse",
    summary: "Store a new revision of a response exactly once, as its author or an admin",
    access: "authenticated",
    ...SUBMISSION_CONTRACT,
    problems: REVISION_PROBLEMS,
    handle: async ({ user, params, body }, { submissionService }) => {
      const { receipt, isReplay } = await submissionService.editResponse(user, params.id, body);
      return { status: isReplay ? 200 : 201, body: receipt };
    },
  }),

  defineRoute({
    method: "get",
    path: "/surveys/:id/responses",
    operationId: "listResponses",
    summary: "List a survey's responses: a member's own, or all for an admin",
    access: "authenticated",
    request: z.object({ params: idParamsSchema, query: pageQuerySchema }),
    response: { schema: responsePageSchema, statuses: { 200: "A page of responses, newest first" } },
    problems: ["not_found"],
    handle: async ({ user, params, query }, { responseService }) => ({
      status: 200,
      body: await responseService.listResponses(user, params.id, query),
    }),
  }),

  defineRoute({
    method: "get",
    path: "/responses/:id",
    operationId: "getResponse",
    summary: "Get a response, even a deleted one, as its author or an admin",
    access: "authenticated",
    request: z.object({ params: idParamsSchema }),
    response: { schema: surveyResponseSchema, statuses: { 200: "The response's current revision" } },
    problems: ["not_found"],
    handle: async ({ user, params }, { responseService }) => ({
      status: 200,
      body: await responseService.getResponse(user, params.id),
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/responses/delete",
    operationId: "deleteResponses",
    summary: "Delete responses, which can be restored for 30 days",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: responseSelectionSchema }),
    response: { schema: changedCountSchema, statuses: { 200: "The responses are deleted" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { responseService }) => ({
      status: 200,
      body: { changedCount: await responseService.deleteResponses(user, params.id, body.responseIds) },
    }),
  }),

  defineRoute({
    method: "post",
    path: "/surveys/:id/responses/restore",
    operationId: "restoreResponses",
    summary: "Restore responses that were deleted in the last 30 days",
    access: "admin",
    request: z.object({ params: idParamsSchema, body: responseSelectionSchema }),
    response: { schema: changedCountSchema, statuses: { 200: "The responses are restored" } },
    problems: ["not_found"],
    handle: async ({ user, params, body }, { responseService }) => ({
      status: 200,
      body: { changedCount: await responseService.restoreResponses(user, params.id, body.responseIds) },
    }),
  }),
];
