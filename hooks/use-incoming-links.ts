import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "@/contexts/services-context";
import { isPublicLink } from "@/lib/services/public-link";
import { completeSingleSignOn } from "@/store/auth-thunks";
import { useSignInErrorText } from "./use-sign-in-error-text";
import { useAppDispatch, useAppSelector } from "./use-store";
import { useToast } from "./use-toast";

/** Handles the link that launched the app and those that arrive while it runs. */
export function useIncomingLinks(onPublicLink: (link: string) => void): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { links } = useDeviceServices();
  const { showToast } = useToast();
  const describeSignInError = useSignInErrorText();
  const isFormOpen = useAppSelector((state) => state.form.response !== null);

  const handleUrl = useEffectEvent((url: string) => {
    if (!isPublicLink(url)) {
      dispatch(completeSingleSignOn(url)).catch((error: unknown) =>
        showToast("error", describeSignInError(error)),
      );
    } else if (isFormOpen) {
      // Only one form can be open, and a link must not close the user's work.
      showToast("error", t("public.formOpen"));
    } else {
      onPublicLink(url);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(
      (url) => {
        if (url !== undefined) handleUrl(url);
      },
      (error: unknown) => console.warn("reading the launch URL failed", error),
    );
    return links.addUrlListener((url) => handleUrl(url));
  }, [links]);
}
