import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { Navigate, useLocation } from "react-router";
import { signOut } from "~/api/session";
import { LoadingState } from "~/components/state-message";

/** Only the website's own link can set this location state, so another site's link signs nobody out. */
export const SIGN_OUT_STATE = "sign-out";

/** Signing out is a navigation, so that a page with unsaved changes saves them or asks first. */
export function SignOutPage(): ReactNode {
  const isRequested = useLocation().state === SIGN_OUT_STATE;
  const { mutate, isError } = useMutation({ mutationFn: signOut, meta: { keepsQueries: true } });
  useEffect(() => {
    if (isRequested) mutate();
  }, [isRequested, mutate]);

  return isRequested && !isError ? <LoadingState /> : <Navigate to="/account" replace />;
}
