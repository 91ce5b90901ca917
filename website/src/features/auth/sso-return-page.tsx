import { Button } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { Navigate, useSearchParams } from "react-router";
import { QueryState } from "~/components/query-state";
import { EntryHeading, EntryLayout } from "./entry-layout";
import { finishSsoAttempt, type SsoOutcome } from "./single-sign-on";

function PopupOutcome({ errorText }: SsoOutcome): ReactNode {
  useEffect(() => {
    if (errorText === undefined) window.close();
  }, [errorText]);

  return (
    <>
      <EntryHeading title={errorText === undefined ? "You are signed in" : "You are not signed in"}>
        {errorText} Close this window to go back to your work.
      </EntryHeading>
      <Button size="md" onClick={() => window.close()}>
        Close this window
      </Button>
    </>
  );
}

export function SsoReturnPage(): ReactNode {
  const [searchParams] = useSearchParams();
  // The code works once, and a static query runs once however often the page mounts.
  const query = useQuery({
    queryKey: ["sso-outcome", searchParams.toString()],
    queryFn: () => finishSsoAttempt(searchParams),
    staleTime: "static",
  });

  return (
    <EntryLayout title="Single sign-on">
      <QueryState query={query}>
        {(outcome) =>
          outcome.returnPath === undefined ? (
            <PopupOutcome {...outcome} />
          ) : (
            <Navigate to="/sign-in" state={outcome} replace />
          )
        }
      </QueryState>
    </EntryLayout>
  );
}
