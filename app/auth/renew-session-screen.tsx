import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";
import { CredentialsForm } from "@/components/account/credentials-form";
import { SessionExpiredNotice } from "@/components/account/session-expired-notice";
import { SignInLayout } from "@/components/account/sign-in-layout";
import { useAppSelector } from "@/hooks/use-store";
import { getAccountPortal } from "@/lib/services/auth-service";
import { selectAccount, selectIsSessionExpired } from "@/store/auth-slice";

/** Renews the same account only. Changing account goes through sign-out, which warns of unsent work. */
export function RenewSessionScreen({ navigation }: ScreenProps<"RenewSession">): ReactNode {
  const isFocused = useIsFocused();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const account = useAppSelector(selectAccount);
  const portal = getAccountPortal(account);

  useEffect(() => {
    if (!isSessionExpired && isFocused) navigation.goBack();
  }, [isSessionExpired, isFocused, navigation]);

  return (
    <SignInLayout portal={portal} onBack={() => navigation.goBack()}>
      <SessionExpiredNotice />
      <CredentialsForm portal={portal} initialEmail={account.email} isEmailReadOnly />
    </SignInLayout>
  );
}
