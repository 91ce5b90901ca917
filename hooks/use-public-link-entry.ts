import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { usePreferences } from "@/contexts/preferences-context";
import { useDeviceServices } from "@/contexts/services-context";
import { hasProblemCode, RequestError } from "@/lib/api/request-failure";
import type { SurveyKey } from "@/lib/db/repositories/survey-repository";
import { parsePublicLink } from "@/lib/services/public-link";
import { openPublicSurvey } from "@/store/service-thunks";
import { useAction } from "./use-action";
import { useFailureText } from "./use-failure-text";
import { useAppDispatch, useAppSelector } from "./use-store";

export interface PublicLinkEntry {
  input: string;
  errorMessage: string | undefined;
  isBusy: boolean;
  /** The server on which a bare code is looked up. */
  defaultPortalUrl: string | undefined;
  changeInput: (input: string) => void;
  openLink: (link: string) => void;
}

export function usePublicLinkEntry(onOpened: (survey: SurveyKey) => void): PublicLinkEntry {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const describeFailure = useFailureText();
  const { cloudPortalUrl } = useDeviceServices();
  const { chosenPortal } = usePreferences();
  const { isBusy, runAction } = useAction();
  const accountPortalUrl = useAppSelector((state) => state.auth.account?.portalUrl);
  const [input, setInput] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const defaultPortalUrl = accountPortalUrl ?? chosenPortal?.baseUrl ?? cloudPortalUrl;

  function changeInput(newInput: string): void {
    setInput(newInput);
    setErrorMessage(undefined);
  }

  function showRequestError(error: unknown): void {
    if (!(error instanceof RequestError)) throw error;
    setErrorMessage(
      hasProblemCode(error.failure, "not_found")
        ? t("public.errors.unknown")
        : describeFailure(error.failure),
    );
  }

  function openLink(link: string): void {
    Keyboard.dismiss();
    changeInput(link);
    const parsedLink = parsePublicLink(link, { defaultPortalUrl, cloudPortalUrl });
    if (parsedLink.isValid) {
      runAction(() =>
        dispatch(openPublicSurvey(parsedLink.baseUrl, parsedLink.code)).then(onOpened, showRequestError),
      );
    } else {
      setErrorMessage(t(`public.errors.${parsedLink.error}`));
    }
  }

  return { input, errorMessage, isBusy, defaultPortalUrl, changeInput, openLink };
}
