import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Account } from "@/lib/db/repositories/account-repository";

interface AuthState {
  account: Account | null;
  isSessionExpired: boolean;
}

const initialState: AuthState = { account: null, isSessionExpired: false };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      isSessionExpired: false,
    }),
    signedOut: () => initialState,
    sessionExpired: (state) => {
      state.isSessionExpired = true;
    },
  },
  selectors: {
    selectIsSessionExpired: (state) => state.isSessionExpired,
    /** For screens that are mounted only while someone is signed in. */
    selectAccount: ({ account }) => {
      if (!account) throw new Error("selectAccount was called while auth.account is null");
      return account;
    },
  },
});

export const { signedIn, signedOut, sessionExpired } = authSlice.actions;
export const { selectAccount, selectIsSessionExpired } = authSlice.selectors;
