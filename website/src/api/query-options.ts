import type { UseQueryOptions } from "@tanstack/react-query";

/** What each resource file returns for `useQuery`. */
export type ApiQuery<Data> = UseQueryOptions<Data> & {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Data>;
};
