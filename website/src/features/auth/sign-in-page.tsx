import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Navigate, useLocation } from "react-router";
import { z } from "zod";
import { portalQuery } from "~/api/organization";
import { sessionQuery } from "~/api/session";
import { QueryState } from "~/components/query-state";
import { EntryHeading, EntryLayout } from "./entry-layout";
import { SignInForm } from "./sign-in-form";
import { redirectToProvider } from "./single-sign-on";

/** `returnPath` travels in the history entry and not in the URL, so that no link can choose it. */
const locationStateSchema = z
  .object({
    returnPath: z.string().regex(/^\/(?![/\\])/),
    email: z.string().optional(),
    errorText: z.string().optional(),
  })
  .catch({ returnPath: "/" });

export function SignInPage(): ReactNode {
  const { returnPath, email, errorText } = locationStateSchema.parse(useLocation().state);
  const query = useQuery(sessionQuery);
  const { data: portal } = useQuery(portalQuery);

  if (query.data?.status === "active") return <Navigate to={returnPath} replace />;
  return (
    <EntryLayout title="Sign in">
      <QueryState query={query}>
        {() => (
          <>
            <EntryHeading title="Sign in">
              {portal ? `${portal.name} · ${location.host}` : location.host}
            </EntryHeading>
            <SignInForm
              initialEmail={email}
              initialErrorText={errorText}
              onStartSso={(typedEmail) => redirectToProvider(typedEmail, returnPath)}
            />
          </>
        )}
      </QueryState>
    </EntryLayout>
  );
}
