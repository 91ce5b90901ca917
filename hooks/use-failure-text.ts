import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { hasProblemCode, type RequestFailure } from "@/lib/api/request-failure";
import type english from "@/locales/en.json";

type ReasonKey = keyof (typeof english)["errors"]["request"];

const REASONS_WITHOUT_NEXT_STEP: ReasonKey[] = ["timeout", "serverError", "refused"];

function getReasonKey(failure: RequestFailure): ReasonKey {
  if (failure.kind !== "http") return failure.kind;
  if (hasProblemCode(failure, "invalid_answers")) return "invalidAnswers";
  if (hasProblemCode(failure, "attachment_mismatch")) return "attachmentMismatch";
  if (hasProblemCode(failure, "survey_closed")) return "surveyClosed";
  if (hasProblemCode(failure, "survey_version_unknown")) return "surveyUnavailable";

  const { status, code } = failure;
  if (status === 401) return "sessionExpired";
  if (code !== undefined && (status === 403 || status === 404)) return "surveyUnavailable";
  if (status === 413) return "tooLarge";
  if (status === 429) return "busy";
  return status >= 500 ? "serverError" : "refused";
}

/** The reason alone, for a caller that gives its own advice. */
export function describeFailureReason(t: TFunction, failure: RequestFailure): string {
  const status = failure.kind === "http" ? failure.status : undefined;
  return t(`errors.request.${getReasonKey(failure)}`, { status });
}

/** Returns a function that says why a request failed and what to do next, in the user's words and language. */
export function useFailureText(): (failure: RequestFailure) => string {
  const { t } = useTranslation();
  return (failure) => {
    const reason = describeFailureReason(t, failure);
    return REASONS_WITHOUT_NEXT_STEP.includes(getReasonKey(failure))
      ? `${reason} ${t("errors.tryLater")}`
      : reason;
  };
}
