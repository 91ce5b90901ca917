import { useTranslation } from "react-i18next";
import { hasProblemCode, RequestError } from "@/lib/api/request-failure";
import { SingleSignOnError } from "@/lib/services/single-sign-on-service";
import { useFailureText } from "./use-failure-text";

/** Returns a function that puts a failed sign-in of either kind in the user's words. */
export function useSignInErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const describeFailure = useFailureText();

  return (error) => {
    if (error instanceof SingleSignOnError) return t(`signIn.errors.${error.refusal}`);
    if (!(error instanceof RequestError)) {
      console.warn("sign-in failed on the device", error);
      return t("signIn.errors.local");
    }
    const { failure } = error;
    if (hasProblemCode(failure, "sso_not_configured")) return t("signIn.errors.singleSignOnUnavailable");
    if (hasProblemCode(failure, "sso_provider_unavailable") || hasProblemCode(failure, "invalid_sso_code")) {
      return t("signIn.errors.provider_error");
    }
    if (failure.kind === "http" && failure.status === 429 && failure.retryAfterSeconds) {
      return t("signIn.errors.tooManyTries", { count: Math.ceil(failure.retryAfterSeconds / 60) });
    }
    return describeFailure(failure);
  };
}
