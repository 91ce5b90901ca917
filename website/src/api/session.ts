import { client, readReply, type Schemas } from "./client";
import { deleteUserBackups } from "./draft-backups";
import { queryClient } from "./query-client";
import type { ApiQuery } from "./query-options";

export type User = Schemas["User"];

/** `expired` keeps the user whose page is still open. `signedOut` follows a sign-out in this tab. */
export type Session =
  { status: "active" | "expired"; user: User } | { status: "anonymous" | "signedOut"; user?: undefined };

const SESSION_KEY = ["session"];

/** Tells the website's other tabs and windows that the session cookie has changed. */
const sessionChannel = new BroadcastChannel("cairnfield-session");

function removeUserQueries(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
  queryClient.getMutationCache().clear();
}

/** The session that follows the cached one. A change of user removes the previous user's queries. */
function advanceSession(user: User | null): Session {
  const previous = queryClient.getQueryData<Session>(SESSION_KEY) ?? { status: "anonymous" };
  if (!user) return previous.user ? { status: "expired", user: previous.user } : previous;
  if (previous.user && previous.user.id !== user.id) removeUserQueries();
  return { status: "active", user };
}

export const sessionQuery: ApiQuery<Session> = {
  queryKey: SESSION_KEY,
  queryFn: async () => advanceSession((await readReply(client.GET("/auth/session"))).user),
  gcTime: Infinity,
};

async function storeSession(session: Session): Promise<void> {
  // A read in flight was sent with the previous cookie.
  await queryClient.cancelQueries({ queryKey: SESSION_KEY });
  queryClient.setQueryData(SESSION_KEY, session);
  sessionChannel.postMessage("changed");
}

/** Calls the server again whenever the session may have changed. Returns the function that stops it. */
export function watchSession(): () => void {
  const refetchQueries = (): void => void queryClient.invalidateQueries();
  const middleware = {
    onResponse: ({ response }: { response: Response }): undefined => {
      if (response.status === 401) void queryClient.invalidateQueries({ queryKey: SESSION_KEY });
    },
  };
  client.use(middleware);
  sessionChannel.addEventListener("message", refetchQueries);
  return () => {
    client.eject(middleware);
    sessionChannel.removeEventListener("message", refetchQueries);
  };
}

export async function signIn(credentials: Schemas["Credentials"]): Promise<void> {
  const { user } = await readReply(client.POST("/auth/session", { body: credentials }));
  await storeSession(advanceSession(user));
}

/** Resolves to the identity provider's authorization URL. */
export async function startSsoSignIn(request: Schemas["SingleSignOnRequest"]): Promise<string> {
  return (await readReply(client.POST("/auth/sso/start", { body: request }))).authorizationUrl;
}

export async function signInWithSsoCode(exchange: Schemas["SingleSignOnCodeExchange"]): Promise<void> {
  const { user } = await readReply(client.POST("/auth/session/sso", { body: exchange }));
  await storeSession(advanceSession(user));
}

/** Signs out of a session that the server has already ended, and removes its user's data from the browser. */
export async function forgetSession(): Promise<void> {
  const user = queryClient.getQueryData<Session>(SESSION_KEY)?.user;
  await storeSession({ status: "signedOut" });
  removeUserQueries();
  if (user) await deleteUserBackups(user.id);
}

export async function signOut(): Promise<void> {
  await readReply(client.DELETE("/auth/session"));
  await forgetSession();
}

export async function changePassword(change: Schemas["PasswordChange"]): Promise<void> {
  await readReply(client.PUT("/account/password", { body: change }));
}

/** Static, because using the link invalidates it while its page is still open. */
export function getPasswordLinkQuery(token: string): ApiQuery<Schemas["PasswordLinkDetails"]> {
  return {
    queryKey: ["password-link", token],
    queryFn: () => readReply(client.POST("/auth/password-link", { body: { token } })),
    staleTime: "static",
  };
}

/** Also signs the link's user in. */
export async function redeemPasswordLink(redemption: Schemas["PasswordLinkRedemption"]): Promise<User> {
  const { user } = await readReply(client.POST("/auth/password-link/redeem", { body: redemption }));
  await storeSession(advanceSession(user));
  return user;
}
