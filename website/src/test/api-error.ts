import { ApiError, type Schemas } from "~/api/client";
import type { Refusal } from "~/api/refusal-text";

export function buildApiError(
  code: Schemas["ProblemCode"],
  refusal?: Refusal,
  detail = "any wording",
): ApiError {
  return new ApiError(422, { type: "", title: "", status: 422, code, detail, refusal });
}
