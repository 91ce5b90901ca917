import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/routes";
import { CredentialsForm } from "@/components/account/credentials-form";
import { SignInLayout } from "@/components/account/sign-in-layout";

/** On success the navigator replaces the signed-out screens with My surveys. */
export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">): ReactNode {
  const { portal, email } = route.params;
  return (
    <SignInLayout portal={portal} onBack={() => navigation.goBack()}>
      <CredentialsForm portal={portal} initialEmail={email} />
    </SignInLayout>
  );
}
