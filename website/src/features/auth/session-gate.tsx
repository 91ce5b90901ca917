import { modals } from "@mantine/modals";
import { notifications } from "@mantine/notifications";
import { useQuery } from "@tanstack/react-query";
import { createContext, use, useEffect, type ReactNode } from "react";
import { Navigate, useLocation } from "react-router";
import { sessionQuery, watchSession, type User } from "~/api/session";
import { QueryState } from "~/components/query-state";
import { ExpiredSessionDialog } from "./expired-session-dialog";

const UserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useCurrentUser was called outside SessionGate");
  return user;
}

/** Dialogs and toasts are mounted above the gate, so they would outlast their user. */
function closeOverlays(): void {
  modals.closeAll();
  notifications.clean();
}

/** `children` stay mounted while the session is expired, and are remounted when the user changes. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const query = useQuery(sessionQuery);
  const { pathname, search, hash } = useLocation();
  const userId = query.data?.user?.id;
  useEffect(() => watchSession(), []);
  useEffect(() => (userId === undefined ? undefined : closeOverlays), [userId]);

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
            <ExpiredSessionDialog email={user.email} isOpen={status === "expired"} />
          </UserContext>
        );
      }}
    </QueryState>
  );
}
