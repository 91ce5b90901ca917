import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { RequeueFilter } from "@/lib/db/repositories/response-queue-repository";
import type { NetworkStatus } from "@/lib/device/network-monitor";
import type { AppThunk } from "./store";

interface SyncState {
  /** Null until the system has reported it. */
  networkStatus: NetworkStatus | null;
}

const initialState: SyncState = { networkStatus: null };

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    networkStatusChanged: (state, action: PayloadAction<NetworkStatus>) => {
      state.networkStatus = action.payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.networkStatus === "offline",
  },
});

export const { networkStatusChanged } = syncSlice.actions;
export const { selectIsOffline } = syncSlice.selectors;

export function retryResponses(filter: RequeueFilter): AppThunk {
  return (_dispatch, _getState, { syncService }) => syncService.retryResponses(filter);
}

export function resubmitAsNewResponse(responseId: string): AppThunk {
  return (_dispatch, _getState, { responseService }) => responseService.resubmitAsNewResponse(responseId);
}
