import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { hasProblemCode, type RequestFailure } from "@/lib/api/request-failure";

function describeFailure(t: TFunction, failure: RequestFailure): string {
  if (failure.kind !== "http") return t(`errors.request.${failure.kind}`);
  if (hasProblemCode(failure, "invalid_answers")) return t("errors.request.invalidAnswers");
  if (hasProblemCode(failure, "attachment_mismatch")) return t("errors.request.attachmentMismatch");
  if (hasProblemCode(failure, "survey_closed")) return t("errors.request.surveyClosed");
  if (hasProblemCode(failure, "survey_version_unknown")) return t("errors.request.surveyUnavailable");

  const { status, code } = failure;
  if (status === 401) return t("errors.request.sessionExpired");
  if (code !== undefined && (status === 403 || status === 404)) return t("errors.request.surveyUnavailable");
  if (status === 413) return t("errors.request.tooLarge");
  if (status === 429) return t("errors.request.busy");
  return t(status >= 500 ? "errors.request.serverError" : "errors.request.refused", { status });
}

/** Returns a function that puts a failed request in the user's words and language. */
export function useFailureText(): (failure: RequestFailure) => string {
  const { t } = useTranslation();
  return (failure) => describeFailure(t, failure);
}
