import type { ReactNode } from "react";
import { useRouteError } from "react-router";
import { ErrorState } from "~/components/query-state";

/** A render error, or a page's script that a new release has replaced. Reloading mends the second. */
export function RouteErrorPage(): ReactNode {
  return <ErrorState error={useRouteError()} onRetry={() => location.reload()} />;
}
