import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorToast } from "~/components/toasts";
import { ApiError } from "./client";
import { describeError, type TextsByProblemCode } from "./error-text";

const MAX_RETRY_COUNT = 2;

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** Set when the caller shows the failure itself. Otherwise it is shown as a toast. */
      showsError?: boolean;
      errorTexts?: TextsByProblemCode;
      /** Set for a frequent write, such as an autosave, that no other query depends on. */
      keepsQueries?: boolean;
    };
  }
}

function isTransient(error: Error): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

/** Every mutation refetches the queries on screen and stays pending until they have arrived. */
export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransient(error),
    },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, { meta }) =>
      meta?.keepsQueries ? undefined : queryClient.invalidateQueries(),
    onError: (error, _variables, _context, { meta }) => {
      if (!meta?.showsError) showErrorToast(describeError(error, meta?.errorTexts));
    },
  }),
});
