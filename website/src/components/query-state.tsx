import { Button } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IoCompassOutline, IoLockClosedOutline, IoRefreshOutline, IoWarningOutline } from "react-icons/io5";
import { Link } from "react-router";
import { ApiError, isNotFoundError } from "~/api/client";
import { describeError } from "~/api/error-text";
import { LoadingState, StateMessage } from "./state-message";

export function NotFoundState(): ReactNode {
  return (
    <StateMessage
      icon={IoCompassOutline}
      title="Page not found"
      message="The link may be wrong, or what it led to has been deleted."
    >
      <Button component={Link} to="/surveys" variant="light">
        Go to Surveys
      </Button>
    </StateMessage>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (isNotFoundError(error)) return <NotFoundState />;
  if (error instanceof ApiError && error.status === 403) {
    return (
      <StateMessage
        icon={IoLockClosedOutline}
        tone="warning"
        title="You do not have permission"
        message="Ask an administrator of your organization for access."
      />
    );
  }
  return (
    <StateMessage
      icon={IoWarningOutline}
      tone="error"
      title="This could not be loaded"
      message={describeError(error)}
    >
      <Button variant="light" leftSection={<IoRefreshOutline aria-hidden />} onClick={onRetry}>
        Try again
      </Button>
    </StateMessage>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading and error states. Loaded data stays on screen when a refetch fails. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}
