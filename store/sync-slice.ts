import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { hasHttpStatus, type RequestFailure } from "@/lib/api/request-failure";
import type { RequeueFilter } from "@/lib/db/repositories/response-queue-repository";
import type { NetworkStatus } from "@/lib/device/network-monitor";
import type { AppThunk, RootState } from "./store";

interface SyncState {
  /** Null until the system has reported it. */
  networkStatus: NetworkStatus | null;
  /** For the responses whose files are being uploaded. */
  sentBytesByResponseId: Record<string, number>;
}

const initialState: SyncState = { networkStatus: null, sentBytesByResponseId: {} };

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    networkStatusChanged: (state, action: PayloadAction<NetworkStatus>) => {
      state.networkStatus = action.payload;
    },
    uploadsProgressed: (state, action: PayloadAction<SyncState["sentBytesByResponseId"]>) => {
      state.sentBytesByResponseId = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.networkStatus === "offline",
  },
});

export const { networkStatusChanged, uploadsProgressed } = syncSlice.actions;
export const { selectIsOffline } = syncSlice.selectors;

export type WaitReason = "signIn" | "connection" | "serverBusy" | "queue";

/** What a response in the outbox is waiting for, given the failure of its last attempt. */
export function selectWaitReason(state: RootState, failure: RequestFailure | null): WaitReason {
  if (state.auth.isSessionExpired) return "signIn";
  if (state.sync.networkStatus !== "online") return "connection";
  return hasHttpStatus(failure, 429) ? "serverBusy" : "queue";
}

export function requeueResponses(filter: RequeueFilter): AppThunk {
  return (_dispatch, _getState, { syncService }) => syncService.requeueResponses(filter);
}

export function resubmitAsNewResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { responseService }) => responseService.resubmitAsNewResponse(responseId);
}
