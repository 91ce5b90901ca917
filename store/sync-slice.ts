import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { hasHttpStatus } from "@/lib/api/request-failure";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import type { NetworkState } from "@/lib/device/network-monitor";
import type { RootState } from "./store";

interface SyncState {
  /** Null until the system has reported it. */
  networkState: NetworkState | null;
  /** For the responses whose files are being uploaded. */
  sentBytesByResponseId: Record<string, number>;
}

const initialState: SyncState = { networkState: null, sentBytesByResponseId: {} };

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    networkStateChanged: (state, action: PayloadAction<NetworkState>) => {
      state.networkState = action.payload;
    },
    uploadsProgressed: (state, action: PayloadAction<SyncState["sentBytesByResponseId"]>) => {
      state.sentBytesByResponseId = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.networkState?.status === "offline",
  },
});

export const { networkStateChanged, uploadsProgressed } = syncSlice.actions;
export const { selectIsOffline } = syncSlice.selectors;

export function selectIsWaitingForWifi({ sync, preferences }: RootState): boolean {
  return (
    preferences.isWifiOnly &&
    (sync.networkState?.isCellular === true || sync.networkState?.status === "offline")
  );
}

export function selectIsNetworkBlocked(state: RootState): boolean {
  return selectIsOffline(state) || selectIsWaitingForWifi(state);
}

export type WaitReason = "signIn" | "wifi" | "connection" | "serverBusy" | "queue";

/** What a response in the outbox is waiting for. */
export function selectWaitReason(
  state: RootState,
  { accountId, failure }: Pick<ResponseSummary, "accountId" | "failure">,
): WaitReason {
  if (state.auth.isSessionExpired && state.auth.account?.id === accountId) return "signIn";
  if (selectIsWaitingForWifi(state)) return "wifi";
  if (state.sync.networkState?.status !== "online") return "connection";
  return hasHttpStatus(failure, 429) ? "serverBusy" : "queue";
}
