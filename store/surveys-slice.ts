import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import { hasUpdate } from "@/lib/services/survey-service";
import { selectAccount, signedOut } from "./auth-slice";
import type { AppThunk } from "./store";
import { selectIsOffline } from "./sync-slice";

type RefreshStatus = "idle" | "refreshing" | "succeeded" | "failed";

/** The state of survey requests. The surveys themselves are read from SQLite by `localDataApi`. */
interface SurveysState {
  refreshStatus: RefreshStatus;
  /** Only the latest refresh reports its result: an earlier one may time out long after it. */
  latestRefreshId?: string;
  downloadingSurveyIds: string[];
}

const initialState: SurveysState = { refreshStatus: "idle", downloadingSurveyIds: [] };

export const surveysSlice = createSlice({
  name: "surveys",
  initialState,
  reducers: {
    refreshStarted: (state, action: PayloadAction<string>) => {
      state.refreshStatus = "refreshing";
      state.latestRefreshId = action.payload;
    },
    refreshEnded: (state, action: PayloadAction<RefreshStatus>) => {
      state.refreshStatus = action.payload;
    },
    downloadStarted: (state, action: PayloadAction<string>) => {
      state.downloadingSurveyIds.push(action.payload);
    },
    downloadEnded: (state, action: PayloadAction<string>) => {
      state.downloadingSurveyIds = state.downloadingSurveyIds.filter(
        (surveyId) => surveyId !== action.payload,
      );
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

const { refreshStarted, refreshEnded, downloadStarted, downloadEnded } = surveysSlice.actions;

export function downloadSurvey(surveyId: string): AppThunk {
  return async (dispatch, getState, { surveyService }) => {
    if (getState().surveys.downloadingSurveyIds.includes(surveyId)) return;
    dispatch(downloadStarted(surveyId));
    try {
      await surveyService.downloadSurvey(selectAccount(getState()).id, surveyId);
    } finally {
      dispatch(downloadEnded(surveyId));
    }
  };
}

/** Refreshes the list and updates the downloaded surveys. A failure is recorded in `refreshStatus`. */
export function refreshSurveys(): AppThunk {
  return async (dispatch, getState, { surveyService }) => {
    const { account, isSessionExpired } = getState().auth;
    if (!account || isSessionExpired || selectIsOffline(getState())) return;

    const refreshId = nanoid();
    dispatch(refreshStarted(refreshId));
    const surveys = await surveyService.refreshSurveyList(account.id).catch((error: unknown) => {
      console.info(`survey list refresh failed for accountId ${account.id}`, error);
      return undefined;
    });
    if (getState().surveys.latestRefreshId !== refreshId) return;
    dispatch(refreshEnded(surveys ? "succeeded" : "failed"));

    // A failed update leaves the survey usable and marked "Update available".
    const outdatedSurveys = surveys?.filter(hasUpdate) ?? [];
    await Promise.allSettled(outdatedSurveys.map((survey) => dispatch(downloadSurvey(survey.id))));
  };
}
