import type { Credentials } from "@/lib/api/auth";
import type { Account } from "@/lib/db/repositories/account-repository";
import type { PortalCheckResult } from "@/lib/services/portal-service";
import type { Portal } from "@/lib/services/preferences";
import { signedIn, signedOut } from "./auth-slice";
import type { AppThunk } from "./store";
import { refreshSurveys } from "./surveys-slice";

export function checkPortal(
  kind: Portal["kind"],
  typedAddress: string,
): AppThunk<Promise<PortalCheckResult>> {
  return (_dispatch, _getState, { portalService }) => portalService.checkPortal(kind, typedAddress);
}

function startSession(account: Account): AppThunk<void> {
  return (dispatch, _getState, { syncService }) => {
    dispatch(signedIn(account));
    void dispatch(refreshSurveys());
    void syncService.sendQueuedResponses();
  };
}

export function signIn(portal: Portal, credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { authService }) =>
    dispatch(startSession(await authService.signIn(portal, credentials)));
}

/** Also resolves when the user closes the browser without signing in. */
export function signInWithProvider(portal: Portal, email: string): AppThunk {
  return async (dispatch, _getState, { singleSignOnService }) => {
    const redirectUrl = await singleSignOnService.openProvider(portal, email);
    if (redirectUrl !== undefined) await dispatch(completeSingleSignOn(redirectUrl));
  };
}

/** Ignores any other URL, and a late redirect that would replace a valid session. */
export function completeSingleSignOn(url: string): AppThunk {
  return async (dispatch, _getState, { singleSignOnService, authService }) => {
    if (!singleSignOnService.isRedirectUrl(url) || authService.getAuthenticatedAccountId()) return;
    const account = await singleSignOnService.completeSignIn(url);
    if (account) dispatch(startSession(account));
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { authService }) => {
    await authService.signOut();
    dispatch(signedOut());
  };
}
