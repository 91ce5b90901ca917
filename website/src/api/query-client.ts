import { MutationCache, QueryClient, type Query } from "@tanstack/react-query";
import { showErrorToast } from "~/components/toasts";
import { ApiError } from "./client";
import { describeError, type TextsByProblemCode } from "./error-text";

const MAX_RETRY_COUNT = 2;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Set by a component, such as the sidebar, whose copy of the data may lag behind a mutation. */
      isBackground?: boolean;
    };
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

function isBackgroundQuery({ observers }: Query): boolean {
  return observers.every(({ options }) => options.meta?.isBackground);
}

/** Refetches the queries on screen, and resolves once the page's own have arrived. */
function refetchQueries(): Promise<void> {
  void queryClient.invalidateQueries({ predicate: isBackgroundQuery });
  return queryClient.invalidateQueries({ predicate: (query) => !isBackgroundQuery(query) });
}

/** Every mutation stays pending until the page shows its result. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransient(error),
    },
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, { meta }) => (meta?.keepsQueries ? undefined : refetchQueries()),
    onError: (error, _variables, _context, { meta }) => {
      if (!meta?.showsError) showErrorToast(describeError(error, meta?.errorTexts));
    },
  }),
});
