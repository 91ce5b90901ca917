import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";
import { CredentialsForm } from "@/components/account/credentials-form";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { SignInLayout } from "@/components/account/sign-in-layout";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { Credentials } from "@/lib/api/auth";
import { getAccountPortal } from "@/lib/services/auth-service";
import { selectAccount } from "@/store/auth-slice";
import { signIn } from "@/store/auth-thunks";

/** Renews the same account only. Changing account goes through sign-out, which warns of unsent work. */
export function RenewSessionScreen({ navigation }: ScreenProps<"RenewSession">): ReactNode {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const portal = getAccountPortal(account);

  async function renewSession(credentials: Credentials): Promise<void> {
    await dispatch(signIn(portal, credentials));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SignInLayout portal={portal} onBack={() => navigation.goBack()}>
      <SessionExpiredNotice />
      <CredentialsForm initialEmail={account.email} isEmailReadOnly onSubmit={renewSession} />
    </SignInLayout>
  );
}
