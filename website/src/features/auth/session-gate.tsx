import { useQuery } from "@tanstack/react-query";
import { createContext, use, useEffect, type ReactNode } from "react";
import { Navigate, useLocation } from "react-router";
import { sessionQuery, watchSession, type User } from "~/api/session";
import { QueryState } from "~/components/query-state";

const UserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useCurrentUser was called outside SessionGate");
  return user;
}

/** `children` stay mounted while the session is expired, and are remounted when the user changes. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const query = useQuery(sessionQuery);
  const { pathname, search, hash } = useLocation();
  useEffect(watchSession, []);

  return (
    <QueryState query={query}>
      {({ status, user }) => {
        if (!user) {
          const returnPath = status === "anonymous" ? pathname + search + hash : "/";
          return <Navigate to="/sign-in" state={{ returnPath }} replace />;
        }
        return (
          <UserContext key={user.id} value={user}>
            {children}
          </UserContext>
        );
      }}
    </QueryState>
  );
}
