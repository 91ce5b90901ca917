import type { UseQueryOptions } from "@tanstack/react-query";

/** What each resource file returns for `useQuery`. */
export type ApiQuery<Data> = Omit<UseQueryOptions<Data>, "queryFn"> & {
  queryKey: readonly unknown[];
  /** Pass `signal` to a request that scans responses, so that the server cancels it once nothing shows it. */
  queryFn: (context: { signal: AbortSignal }) => Promise<Data>;
};
