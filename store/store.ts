import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AppServices } from "@/lib/services/app-services";
import { authSlice, signedIn } from "./auth-slice";
import { createAutosaveMiddleware } from "./form-autosave";
import { formSlice } from "./form-slice";
import { localDataApi } from "./local-data-api";
import { preferencesChanged, preferencesSlice } from "./preferences-slice";
import { surveysSlice } from "./surveys-slice";
import { syncSlice } from "./sync-slice";

const rootReducer = combineSlices(
  authSlice,
  formSlice,
  preferencesSlice,
  surveysSlice,
  syncSlice,
  localDataApi,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store with the stored session restored. */
export async function createAppStore(services: AppServices): Promise<AppStore> {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole form state on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localDataApi.middleware, createAutosaveMiddleware(services.device.clock)),
  });

  store.dispatch(preferencesChanged(services.preferenceService.getPreferences()));
  const account = await services.authService.restoreSession();
  if (account) store.dispatch(signedIn(account));
  return store;
}
