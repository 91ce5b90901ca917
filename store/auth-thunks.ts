import type { Credentials } from "@/lib/api/auth";
import type { Portal } from "@/lib/services/auth-service";
import type { PortalCheckResult } from "@/lib/services/portal-service";
import { signedIn, signedOut } from "./auth-slice";
import type { AppThunk } from "./store";
import { refreshSurveys } from "./surveys-slice";

export function checkPortal(
  kind: Portal["kind"],
  typedAddress: string,
): AppThunk<Promise<PortalCheckResult>> {
  return (_dispatch, _getState, { portalService }) => portalService.checkPortal(kind, typedAddress);
}

export function signIn(portal: Portal, credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { authService, syncService }) => {
    dispatch(signedIn(await authService.signIn(portal, credentials)));
    void dispatch(refreshSurveys());
    void syncService.sendQueuedResponses();
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { authService }) => {
    await authService.signOut();
    dispatch(signedOut());
  };
}
