import { useQuery } from "@tanstack/react-query";
import { createContext, use, type ReactNode } from "react";
import { client, readReply, type Schemas } from "~/api/client";
import { QueryState } from "~/components/query-state";

const UserContext = createContext<Schemas["User"] | null>(null);

export function useCurrentUser(): Schemas["User"] {
  const user = use(UserContext);
  if (!user) throw new Error("useCurrentUser was called outside SessionGate");
  return user;
}

export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const query = useQuery({ queryKey: ["session"], queryFn: () => readReply(client.GET("/auth/session")) });
  return (
    <QueryState query={query}>
      {({ user }) => user && <UserContext value={user}>{children}</UserContext>}
    </QueryState>
  );
}
